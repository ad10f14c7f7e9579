from tests.staff.fixtures import appointment, colleague, job, member, staff_client

__all__ = ["appointment", "colleague", "job", "member", "staff_client"]
