from tests.staff.fixtures import member, staff_client

__all__ = ["member", "staff_client"]
