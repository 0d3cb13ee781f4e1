"""Blocks and unblocks. Each step returns the response, so that a test can assert a refusal."""


def block_user(blocker, user):
    return blocker.put(f"/blocks/{user.id}")


def unblock_user(blocker, user):
    return blocker.delete(f"/blocks/{user.id}")
