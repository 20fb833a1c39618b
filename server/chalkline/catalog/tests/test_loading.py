from dataclasses import replace

import pytest
from django.core.management import CommandError, call_command

from chalkline.catalog.loading.datasets import DATASETS, is_dataset_loaded, load_dataset
from chalkline.catalog.models import Exercise, Product

pytestmark = pytest.mark.django_db

EXERCISES = next(dataset for dataset in DATASETS if dataset.name == "exercises")
EXPORT_ROW = {
    "code": "049000028911",
    "product_name": 'Oat "bar',
    "brands": "Stoats,Other",
    "ingredients_text": "oats\r" * 40_000,
    "energy-kcal_100g": "410",
    "energy_100g": "418.4",
    "fat_100g": "14",
}


def ignore_progress(*_):
    pass


@pytest.fixture
def import_rows(tmp_path):
    def run_import(*rows):
        path = tmp_path / "export.csv"
        lines = ["\t".join(rows[0]), *("\t".join(row.values()) for row in rows)]
        path.write_bytes("\n".join(lines).encode())
        call_command("import_open_food_facts", str(path))

    return run_import


def test_dataset_can_be_loaded_twice():
    load_dataset(EXERCISES, report_progress=ignore_progress)
    load_dataset(EXERCISES, report_progress=ignore_progress)

    assert is_dataset_loaded(EXERCISES)
    assert Exercise.objects.count() == 897


def test_changed_dataset_is_not_loaded_yet(tmp_path):
    load_dataset(EXERCISES, report_progress=ignore_progress)
    (tmp_path / "changed.csv").write_text("name")

    assert not is_dataset_loaded(replace(EXERCISES, paths=[tmp_path / "changed.csv"]))


def test_interrupted_load_leaves_nothing_behind():
    def interrupt_load(*_):
        raise KeyboardInterrupt

    with pytest.raises(KeyboardInterrupt):
        load_dataset(EXERCISES, report_progress=interrupt_load)

    assert not is_dataset_loaded(EXERCISES)
    assert not Exercise.objects.exists()


def test_exercise_list_has_common_and_reference_exercises(api_client):
    load_dataset(EXERCISES, report_progress=ignore_progress)

    results = api_client.get("/api/v1/exercises").json()["results"]

    exercises = {exercise["name"]: exercise for exercise in results}
    assert len(exercises) == len(results)
    assert exercises["overhead press"]["isCommon"]
    assert exercises["upper back stretch"]["loadType"] == "timed"


def test_export_row_with_quotes_and_carriage_returns_is_imported(import_rows):
    import_rows(EXPORT_ROW)

    fields = Product.objects.values_list("barcode", "name", "brand", "fat100", "protein100")
    assert fields.get() == ("0049000028911", 'Oat "bar', "Stoats", 14, None)


def test_export_energy_falls_back_to_kilojoules(import_rows):
    import_rows(EXPORT_ROW | {"energy-kcal_100g": ""})

    assert Product.objects.get().kcal100 == 100


def test_later_export_row_replaces_an_earlier_one(import_rows):
    import_rows(EXPORT_ROW, EXPORT_ROW | {"product_name": "Flapjack"})

    assert Product.objects.get().name == "Flapjack"


@pytest.mark.parametrize(
    "changes",
    [
        {"code": "12"},
        {"product_name": " "},
        {"energy-kcal_100g": "nan", "energy_100g": ""},
        {"energy-kcal_100g": "4590"},
        {"fat_100g": "510"},
    ],
)
def test_unusable_export_row_is_skipped(import_rows, changes):
    import_rows(EXPORT_ROW | changes)

    assert not Product.objects.exists()


def test_file_in_another_format_is_refused(import_rows):
    with pytest.raises(CommandError, match="missing columns"):
        import_rows({"name": "Oat bar"})
