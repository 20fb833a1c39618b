from datetime import UTC, datetime

from chalkline.parsing.context import ParseContext
from chalkline.parsing.meals import parse_meals
from chalkline.parsing.text.normalize import normalize_text

NOW = datetime(2027, 1, 8, 12, tzinfo=UTC)


def read_meals(text, units="lb"):
    return parse_meals(normalize_text(text), None, ParseContext(NOW, units)).commands


def describe_items(text, units="lb"):
    return [
        " ".join(filter(None, [item.quantity and f"{item.quantity:g}", item.unit, item.name]))
        for meal in read_meals(text, units)
        for item in meal.items
    ]
