"""Files and resolves complaints through the API."""

from tests.support.responses import get_body


def file_complaint(reporter, target, **fields):
    return reporter.post("/complaints", {"targetUserId": target.id, "reason": "scam", **fields})


def open_complaint(reporter, target, **fields):
    return get_body(file_complaint(reporter, target, **fields))


def resolve_complaint(moderator, complaint, decision, **fields):
    """`decision` is `dismiss`, `warn` or `suspend`."""
    body = None if decision == "dismiss" else {"reason": "scam", **fields}
    return moderator.post(f"/moderation/complaints/{complaint['id']}/{decision}", body)


def read_complaint(moderator, complaint):
    return moderator.read(f"/moderation/complaints/{complaint['id']}")


def warn_user(moderator, reporter, target, **fields):
    get_body(resolve_complaint(moderator, open_complaint(reporter, target), "warn", **fields))


def suspend_user(moderator, reporter, target, **fields):
    get_body(resolve_complaint(moderator, open_complaint(reporter, target), "suspend", **fields))


def lift_suspension(moderator, user):
    return moderator.delete(f"/moderation/users/{user.id}/suspension")


def grant_badge(moderator, user):
    return moderator.put(f"/moderation/users/{user.id}/badge")


def list_audit_actions(moderator):
    """Return the actions of the audit log, newest first."""
    return [entry["action"] for entry in moderator.read_results("/moderation/audit-log")]
