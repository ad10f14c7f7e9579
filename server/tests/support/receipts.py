import json


def build_receipt(**overrides):
    """Return a monthly purchase at the initial time of the `clock` fixture."""
    return json.dumps(
        {
            "subscriptionId": "subscription-1",
            "issuedAt": "2027-03-15T09:00:00Z",
            "expiresAt": "2027-04-22T09:00:00Z",
            "willRenew": True,
        }
        | overrides
    )


async def post_receipt(client, **overrides):
    return await client.post("/subscription/receipts", json={"receipt": build_receipt(**overrides)})
