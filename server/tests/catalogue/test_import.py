import shutil
from collections import Counter

import pytest

from maydan.catalogue.files import BUNDLED_CATALOGUE_DIRECTORY
from tests.support import get_application, run_cli, submit_application

pytestmark = pytest.mark.usefixtures("restore_catalogue")


@pytest.fixture
def catalogue_directory(tmp_path):
    return shutil.copytree(BUNDLED_CATALOGUE_DIRECTORY, tmp_path / "departments")


def replace_text(path, old_text, new_text):
    path.write_text(path.read_text().replace(old_text, new_text))


async def import_directory(catalogue_directory):
    return await run_cli("catalogue", "import", str(catalogue_directory))


async def test_five_departments_hold_the_59_services(visitor):
    counts = Counter(service["code"][:3] for service in (await visitor.get_json("/catalogue"))["services"])
    assert [counts[code] for code in ("PUB", "BRD", "ART", "RES", "SPT")] == [34, 4, 7, 2, 12]


async def test_unchanged_catalogue_responds_304(visitor):
    etag = (await visitor.get("/catalogue")).headers["ETag"]
    assert (await visitor.get("/catalogue", headers={"If-None-Match": etag})).status_code == 304


async def test_import_is_idempotent(visitor, catalogue_directory):
    catalogue = await visitor.get_json("/catalogue")
    assert (await import_directory(catalogue_directory)).exit_code == 0
    assert await visitor.get_json("/catalogue") == catalogue


async def test_error_names_file_service_and_key(catalogue_directory):
    replace_text(
        catalogue_directory / "arts.yaml", "key: play_title", "key: play_title\n        type: colour"
    )
    assert (
        "arts.yaml: services.ART-06.fields.play_title.type"
        in (await import_directory(catalogue_directory)).output
    )


async def test_membership_service_needs_its_fields(catalogue_directory):
    replace_text(catalogue_directory / "clubs.yaml", "key: birth_date", "key: birthday")
    assert "needs a required field key=birth_date" in (await import_directory(catalogue_directory)).output


async def test_repeated_yaml_key_is_refused(catalogue_directory):
    replace_text(catalogue_directory / "arts.yaml", "order: 3", "order: 3\norder: 4")
    assert "duplicate key order" in (await import_directory(catalogue_directory)).output


async def test_invalid_file_imports_nothing(visitor, catalogue_directory):
    catalogue = await visitor.get_json("/catalogue")
    replace_text(catalogue_directory / "arts.yaml", '"150.00"', '"175.00"')
    replace_text(catalogue_directory / "sports.yaml", '"150.00"', "free")
    await import_directory(catalogue_directory)
    assert await visitor.get_json("/catalogue") == catalogue


@pytest.mark.parametrize(("status", "expected_status_code"), [("draft", 409), ("returned", 200)])
async def test_removed_service_blocks_only_first_submissions(
    factory, applicant, catalogue_directory, status, expected_status_code
):
    application = await factory.create_application(applicant, status)
    (catalogue_directory / "publications.yaml").unlink()
    await import_directory(catalogue_directory)
    response = await submit_application(applicant, application)
    assert response.status_code == expected_status_code


@pytest.mark.parametrize(("status", "expected_fee"), [("draft", "175.00"), ("submitted", "150.00")])
async def test_only_a_draft_follows_a_changed_definition(
    factory, applicant, catalogue_directory, status, expected_fee
):
    application = await factory.create_application(applicant, status)
    replace_text(catalogue_directory / "publications.yaml", '"150.00"', '"175.00"')
    await import_directory(catalogue_directory)
    definition = (await get_application(applicant, application))["definition"]
    assert definition["feeQar"] == expected_fee


async def test_unchanged_import_prints_only_the_counts(catalogue_directory):
    assert (await import_directory(catalogue_directory)).output == "Imported 60 services in 6 departments.\n"


async def test_import_prints_the_retired_codes(catalogue_directory):
    (catalogue_directory / "research.yaml").unlink()
    result = await import_directory(catalogue_directory)
    assert (result.exit_code, result.output.splitlines()[1:]) == (0, ["Retired: RES-01, RES-02"])


async def test_import_prints_reactivated_codes_as_added(catalogue_directory):
    (catalogue_directory / "research.yaml").unlink()
    await import_directory(catalogue_directory)
    assert (await run_cli("catalogue", "import")).output.splitlines()[1:] == ["Added: RES-01, RES-02"]


async def test_import_prints_a_changed_fee(catalogue_directory):
    replace_text(catalogue_directory / "arts.yaml", '"150.00"', '"175.5"')
    output = (await import_directory(catalogue_directory)).output
    assert "Fee of ART-06: 150.00 -> 175.50 QAR" in output.splitlines()


async def test_fee_with_a_leading_zero_is_decimal(visitor, catalogue_directory):
    catalogue = await visitor.get_json("/catalogue")
    replace_text(catalogue_directory / "arts.yaml", '"150.00"', "0150")
    assert (await import_directory(catalogue_directory)).exit_code == 0
    assert await visitor.get_json("/catalogue") == catalogue
