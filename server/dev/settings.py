from crewslate.core.settings import Settings


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret="development-only-secret-of-32-bytes",
        staff_login_domain="staff.crewslate.example",
        contact_email="hello@crewslate.example",
        bcrypt_rounds=4,
        auth_attempt_limit_per_ip=100_000,
    )
