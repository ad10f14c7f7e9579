import secrets

# Omits the characters that are confused when read aloud or typed: 0, o, 1, i and l.
ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz"
GROUP_COUNT = 3
GROUP_LENGTH = 4


def generate_password() -> str:
    return "-".join("".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT))
