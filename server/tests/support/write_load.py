"""Devices that create invoices without a pause, and retry as the app does."""

import asyncio
from collections import Counter
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from uuid import uuid4

import httpx

from tests.support.accounts import register_owner
from tests.support.records import build_idempotency_header, create_job, pull_pages
from tests.support.waiting import wait_until
from tests.support.work_records import build_document_payload

RETRY_DELAY_SECONDS = 0.1
MAX_ATTEMPT_COUNT = 600


@dataclass
class Tenant:
    email: str
    auth: httpx.Auth
    job: dict


@dataclass
class WriteLoad:
    """`failure_counts` is keyed by status code, or by "timeout" or "network" for a request without a response."""

    acknowledged_numbers: dict = field(default_factory=dict)
    failure_counts: Counter = field(default_factory=Counter)
    response_seconds: list = field(default_factory=list)
    is_running: bool = True

    async def wait_for_writes(self, write_count=50):
        target_count = len(self.acknowledged_numbers) + write_count
        await wait_until(lambda: len(self.acknowledged_numbers) >= target_count)

    async def run_device(self, server, tenant):
        parameters = {}
        async with server.create_client(tenant.auth) as client:
            while self.is_running:
                payload, headers = build_document_payload(tenant.job), build_idempotency_header()
                invoice = await self._send_with_retries(client, "POST", "/documents", json=payload, headers=headers)
                self.acknowledged_numbers[invoice["id"]] = invoice["number"]
                page = await self._send_with_retries(client, "GET", "/changes", params=parameters)
                parameters = {"cursor": page["cursor"]}

    async def _send_with_retries(self, client, method, path, **options):
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                response = (await client.request(method, path, **options)).raise_for_status()
                self.response_seconds.append(response.elapsed.total_seconds())
                return response.json()
            except httpx.HTTPStatusError as error:
                self.failure_counts[error.response.status_code] += 1
            except httpx.TimeoutException:
                self.failure_counts["timeout"] += 1
            except httpx.TransportError:
                self.failure_counts["network"] += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed {MAX_ATTEMPT_COUNT} times: failure_counts={self.failure_counts}")


async def create_tenant(server):
    email = f"{uuid4().hex}@example.com"
    async with server.create_client() as client:
        await register_owner(client, email)
        return Tenant(email, client.auth, await create_job(client))


@asynccontextmanager
async def run_write_load(server, tenants, devices_per_tenant=4):
    """On exit, each device completes its current write."""
    load = WriteLoad()
    async with asyncio.TaskGroup() as task_group:
        for tenant in tenants * devices_per_tenant:
            task_group.create_task(load.run_device(server, tenant))
        yield load
        load.is_running = False


def get_document_numbers(pages):
    documents = [record for page in pages for record in page["collections"].get("documents", {}).get("records", [])]
    return {document["id"]: document["number"] for document in documents}


async def pull_document_numbers(server, tenant):
    async with server.create_client(tenant.auth) as client:
        return get_document_numbers(await pull_pages(client))
