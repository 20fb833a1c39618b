"""A scheme such as "4x8" that is written above the sets made."""

from dataclasses import replace

from chalkline.parsing.strength.groups import SetGroup, count_reps, count_sets
from chalkline.parsing.strength.roles import ExerciseTraits
from chalkline.parsing.strength.terms import Amount


def distribute_scheme(groups: list[SetGroup]) -> None:
    """Give the reps of "4x8 (60 x2, 70 x2)" and of "3x5: 60, 70, 80x4" to the loads."""
    if len(groups) < 2 or groups[0].roles.keys() != {"sets", "reps"}:
        return
    scheme, *others = groups
    reps, set_count = scheme.roles["reps"], count_sets(scheme)
    counts = [group.roles.get("sets") or group.roles.get("reps") for group in others]
    if reps.is_list or not all(len(group.roles) == 2 and "load" in group.roles for group in others):
        return
    made = others[0].roles.get("reps")
    if len(others) > 1 and sum(count.largest for count in counts if count) == set_count:
        for group, count in zip(others, counts, strict=True):
            group.roles |= {"sets": count or Amount((1,)), "reps": reps}
        del groups[0]
    elif made and not made.is_list and 1 < count_sets(others[0]) == set_count:
        others[0].roles["reps"] = replace(made, values=reps.values * (set_count - 1) + made.values)


def drop_overall_set_count(groups: list[SetGroup]) -> None:
    """Read "3 sets: 100x5, 105x5, 110x3" as three sets in all."""
    if len(groups) > 1 and groups[0].opens_with_set_count:
        later_set_count = sum(map(count_sets, groups[1:]))
        if count_sets(groups[0]) == 1 + later_set_count:
            groups[0].roles.pop("sets", None)


def is_target(groups: list[SetGroup], traits: ExerciseTraits) -> bool:
    """Return whether the first group is a scheme, as in "Bench 3x8", above the sets made."""
    if len(groups) < 2:
        return False
    scheme, *others = groups
    if "sets" not in scheme.roles:  # "squat triples: up to 140 for 3", or "x2: 90x5, 95x3"
        counts = [*map(count_reps, others), sum(map(count_sets, others))]
        is_repeated = scheme.roles.keys() == {"reps"} and count_reps(scheme) in counts
        return traits.is_loaded and is_repeated and "load" in others[0].roles
    if "load" not in scheme.roles and traits.is_loaded:
        return "load" in others[0].roles and others[0].has_effort
    load = scheme.roles["load"].values if "load" in scheme.roles else (0,)
    has_same_load = all(
        "sets" not in group.roles and group.roles.get("load", Amount(load)).values == load
        for group in others
    )
    return has_same_load and 1 < count_sets(scheme) == sum(map(count_sets, others))
