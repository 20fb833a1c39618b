"""The other names by which a client can refer to a metric."""

from collections.abc import Iterable

from chalkline.analytics.metrics.definitions import GENERAL_METRICS
from chalkline.core.bounds import MAX_KEY_LENGTH
from chalkline.core.text import convert_to_snake_case, normalize_key
from chalkline.logbook.custom_metrics import DEFAULT_AGGREGATIONS

KEYS_BY_ALIAS = {
    **{key: key for key in GENERAL_METRICS},
    **{normalize_key(metric.label): key for key, metric in GENERAL_METRICS.items()},
    **{key: f"custom:{key}" for key in DEFAULT_AGGREGATIONS},
    "workouts": "training_days",
}


def find_canonical_key(name: str, own_keys: Iterable[str]) -> str | None:
    """Return the key for `name`. Entries name each of `own_keys` without its prefix."""
    if len(name) > MAX_KEY_LENGTH:
        return None
    own_matches = (key for key in own_keys if key.partition(":")[2] == normalize_key(name))
    return next(own_matches, KEYS_BY_ALIAS.get(convert_to_snake_case(name)))
