"""Schemathesis sends valid and invalid input to every operation in the OpenAPI document.

`SCHEMATHESIS_EXAMPLE_COUNT` lengthens the quick seeded run.
"""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from denkas.app import build_openapi_document
from tests.support.items import submit_item
from tests.support.responses import get_body
from tests.support.trades import lock_prices, send_request

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "8"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
OPERATIONS = [
    result.ok()
    for result in schemathesis.openapi.from_dict(build_openapi_document()).get_all_operations()
]


@pytest.fixture
def real_ids(ada, bora, match, publish_item, create_match):
    """Ada's resources by path parameter, so that input gets past the access checks."""
    own_item = publish_item(ada)
    request = get_body(send_request(bora, publish_item(bora), own_item))
    locked_match = lock_prices(ada, bora, create_match(ada, bora))
    return {
        "item_id": [own_item["id"], submit_item(bora)["id"]],
        "match_id": [match["id"], locked_match["id"]],
        "request_id": [request["id"]],
        "user_id": [bora.id],
        "category_id": ["books"],
    }


def fuzz_operation(operation, caller, real_ids):
    cases = st.one_of(
        operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(cases, st.data())
    def check_case(case, data):
        for name, generated_value in case.path_parameters.items():
            values = [*real_ids.get(name, []), generated_value]
            case.path_parameters[name] = data.draw(st.sampled_from(values))
        headers = {"Authorization": f"Bearer {caller.access_token}"}
        response = case.call(base_url=caller.server.url, headers=headers)
        case.validate_response(response, checks=CHECKS)

    check_case()


@pytest.mark.parametrize("role", ["trader", "moderator"])
@pytest.mark.parametrize("tag", sorted({operation.tags[0] for operation in OPERATIONS}))
def test_generated_input_gets_a_documented_response(server, ada, real_ids, role, tag):
    server.execute_sql("UPDATE users SET role = %s WHERE id = %s", [role, ada.id])
    operations = [operation for operation in OPERATIONS if operation.tags[0] == tag]

    # Deletions come last, because they remove what the other operations need.
    for operation in sorted(operations, key=lambda operation: operation.method == "delete"):
        fuzz_operation(operation, ada, real_ids)
