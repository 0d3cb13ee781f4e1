"""Fails when a column refers to users and neither deletion nor the export accounts for it."""

from denkas.accounts.deletion import DELETED_REFERENCES, ERASED_VALUES_BY_REFERENCE
from denkas.accounts.export_sections import EXPORT_SECTIONS
from denkas.tables import metadata

DELETED_WITH_FILES = {"photos.owner_id"}
KEPT_FOR_PARTNER = {
    "matches.user_a_id",
    "matches.user_b_id",
    "meeting_proposals.proposer_id",
    "messages.sender_id",
    "trade_requests.to_user_id",
}
KEPT_FOR_MODERATION = {
    "audit_entries.moderator_id",
    "audit_entries.target_user_id",
    "complaints.reporter_id",
    "complaints.target_user_id",
    "retained_identifiers.successor_id",
    "retained_identifiers.user_id",
}
# Another user's records, which would reveal who blocked or reported the user.
WITHHELD_FROM_EXPORT = {
    "blocks.blocked_id",
    "complaints.target_user_id",
    "pending_pushes.named_user_id",
    "retained_identifiers.successor_id",
    "retained_identifiers.user_id",
}


def list_user_references():
    return {
        str(foreign_key.parent)
        for table in metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name == "users"
    }


def format_columns(attributes):
    return {f"{attribute.class_.__tablename__}.{attribute.key}" for attribute in attributes}


def test_deletion_accounts_for_every_user_reference():
    handled = format_columns([*DELETED_REFERENCES, *ERASED_VALUES_BY_REFERENCE])

    assert list_user_references() == (
        handled | DELETED_WITH_FILES | KEPT_FOR_PARTNER | KEPT_FOR_MODERATION
    )


def test_export_accounts_for_every_user_reference():
    exported = format_columns(
        column for section in EXPORT_SECTIONS.values() for column in section.references
    )

    assert list_user_references() == exported | WITHHELD_FROM_EXPORT
