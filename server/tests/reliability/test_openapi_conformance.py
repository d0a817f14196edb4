"""Runs Schemathesis against the committed OpenAPI file and this test session's API."""

import asyncio
import sys
from pathlib import Path
from string import Template
from unittest.mock import AsyncMock

from maydan.accounts import rate_limits

OPENAPI_FILE = Path(__file__).parents[2] / "openapi.json"
CONFIG_TEMPLATE = Template(Path(__file__).with_name("schemathesis.toml").read_text())
CHECKS = "not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance"


async def test_generated_requests_get_only_documented_responses(
    factory, resources, applicant, reviewer, editor, monkeypatch, tmp_path
):
    # A rate limit would answer most requests before they reach a handler.
    monkeypatch.setattr(rate_limits, "enforce_rate_limit", AsyncMock())
    draft = await factory.create_application(applicant)
    licence = await factory.create_licence(applicant, remaining_days=10)
    clients = {
        "applicant": applicant,
        "reviewer": reviewer,
        "editor": editor,
        "profile_user": await factory.create_applicant(),
        "signed_out_user": await factory.create_applicant(),
        "deleted_user": await factory.create_applicant(),
    }
    config = CONFIG_TEMPLATE.substitute(
        {name: client.headers["Authorization"] for name, client in clients.items()},
        draft_id=draft["id"],
        document_id=draft["documents"][0]["id"],
        service_id=draft["serviceId"],
        licence_id=licence["id"],
        payment_id=licence["receiptUrl"].split("/")[2],
        payable_id=(await factory.create_application(applicant, "awaitingPayment"))["id"],
        reviewed_id=(await factory.create_application(applicant, "underReview"))["id"],
        withdrawn_id=(await factory.create_application(applicant))["id"],
    )
    (tmp_path / "schemathesis.toml").write_text(config)
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli"),
        *("run", OPENAPI_FILE, f"--url={resources.settings.public_url}", f"--checks={CHECKS}"),
        *("--phases=coverage,fuzzing", "--seed=1", "--max-examples=5", "--no-shrink", "--no-color"),
        "--request-timeout=120",
        cwd=tmp_path,
        stdout=asyncio.subprocess.PIPE,
    )
    report, _ = await process.communicate()
    print(report.decode())
    assert process.returncode == 0
