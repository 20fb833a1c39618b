import pytest

from chalkline.logbook.payloads import MealItemData
from chalkline.logbook.serializers.entries import SERIALIZERS_BY_KIND
from chalkline.logbook.tests import builders


@pytest.mark.parametrize(
    "entry",
    [
        builders.build_workout(),
        builders.build_meal(items=[MealItemData(name="Egg", kcal=72)]),
        builders.build_weight(),
        builders.build_sleep(),
        builders.build_habit(),
        builders.build_custom(aggregation="sum"),
    ],
    ids=lambda entry: entry.kind,
)
def test_rendered_entry_matches_its_declared_fields(entry):
    assert builders.serialize_entry(entry) == SERIALIZERS_BY_KIND[entry.kind](entry).data
