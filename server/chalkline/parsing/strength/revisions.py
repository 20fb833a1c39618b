"""Rules that need all of an exercise's groups: totals, targets and corrections."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import groupby, pairwise

from chalkline.parsing.strength.groups import SetGroup
from chalkline.parsing.strength.roles import MAX_TRAILING_SETS, MAX_USUAL_SETS, ExerciseTraits
from chalkline.parsing.strength.terms import Amount, Role

MAX_SETS = 100


def revise_groups(groups: list[SetGroup], traits: ExerciseTraits) -> list[SetGroup]:
    """Return the groups that were performed, each read in the light of the others."""
    if traits.is_loaded:
        align_pairs(groups, traits)
        align_products(groups)
    else:
        read_added_loads(groups)
    revised: list[SetGroup] = []
    for group in join_load_lists(groups):
        if not revised or not amend_previous(revised[-1], group):
            revised.append(group)
            subtract_missed_rep(group)
    revised = drop_total(revised, traits)
    drop_overall_set_count(revised)
    if traits.is_loaded:
        share_closing_load(revised)
    return revised[1:] if is_target(revised, traits) else revised


def count_sets(group: SetGroup) -> int:
    longest = max((len(item.values) for item in group.roles.values()), default=1)
    if "sets" not in group.roles:
        return longest
    return max(longest, int(group.roles["sets"].values[0]))


def could_be_light_load(group: SetGroup) -> bool:
    """Return whether a group such as "8x15" can be a load and reps as well as sets and reps."""
    is_unloaded_pair = group.is_bare_pair and group.roles.keys() == {"sets", "reps"}
    return is_unloaded_pair and group.roles["sets"].largest > MAX_TRAILING_SETS


def read_sets_as_load(group: SetGroup) -> SetGroup:
    return replace(group, roles={"load": group.roles["sets"], "reps": group.roles["reps"]})


def could_swap_scheme(group: SetGroup) -> bool:
    """Return whether "60x3x8" may be 3 sets of 8 as well as 8 sets of 3."""
    if list(group.roles) != ["load", "reps", "sets"]:
        return False
    reps, sets = group.roles["reps"], group.roles["sets"]
    is_unlabeled = not (reps.role or sets.role or reps.is_list)
    return (
        is_unlabeled and sets.largest > MAX_TRAILING_SETS and reps.largest not in (1, sets.largest)
    )


def swap_scheme(group: SetGroup) -> SetGroup:
    roles = group.roles
    return replace(group, roles=roles | {"reps": roles["sets"], "sets": roles["reps"]})


def align_pairs(groups: list[SetGroup], traits: ExerciseTraits) -> None:
    """Read all of "12x20, 8x40" as reps by load, and all of "8x15, 12x10" as load by reps."""
    pairs = [group for group in groups if group.is_bare_pair and len(group.roles) == 2]
    if any(list(group.roles) == ["reps", "load"] for group in pairs):
        for group in pairs:
            first, second = group.roles.values()
            if not traits.is_load(first) and second.largest >= MAX_USUAL_SETS:
                group.roles = {"reps": first, "load": second}
        return
    loads = [group.roles["load"].largest for group in groups if "load" in group.roles]
    is_light = min(loads) <= 20 if loads else traits.has_light_loads
    if len(pairs) > 1 and is_light:
        for group in filter(could_be_light_load, pairs):
            group.roles = read_sets_as_load(group).roles


def align_products(groups: list[SetGroup]) -> None:
    """Read the end of "3 @ 60, 3 @ 70 x 6" as reps first too."""
    for previous, group in pairwise(groups):
        follows_reps_first = list(previous.roles)[:2] == ["reps", "load"]
        if follows_reps_first and list(group.roles) == ["sets", "load", "reps"]:
            reps, load, sets = group.roles.values()
            group.roles = {"reps": reps, "load": load, "sets": sets}


def read_added_loads(groups: list[SetGroup]) -> None:
    """Read the pairs after the first set of "BWx8, 10x5, 20x3" as added load by reps."""
    if groups and list(groups[0].roles) == ["load", "reps"]:
        for group in groups[1:]:
            first, *others = group.roles.values()
            if group.is_bare_pair and len(others) == 1 and first.largest >= MAX_USUAL_SETS:
                group.roles = {"load": first, "reps": others[0]}


def join_load_lists(groups: list[SetGroup]) -> Iterator[SetGroup]:
    """Yield `groups` with each run of lone loads, such as "25kg, 30kg", as one list."""
    for is_lone_load, run in groupby(groups, key=lambda group: group.roles.keys() == {"load"}):
        first, *others = run
        if is_lone_load:
            values = tuple(
                value for group in (first, *others) for value in group.roles["load"].values
            )
            first.roles["load"] = replace(first.roles["load"], values=values)
        yield from [first] if is_lone_load else [first, *others]


def share_closing_load(groups: list[SetGroup]) -> None:
    """Give both schemes of "2x5, 1x8 @ 80" the load."""
    for group, previous in pairwise(reversed(groups)):
        is_same_line = "line_end" not in previous.markers
        is_scheme_pair = "sets" in group.roles and previous.roles.keys() == {"sets", "reps"}
        if (
            is_same_line
            and is_scheme_pair
            and "load" in group.roles
            and "load" not in groups[0].roles
        ):
            previous.roles["load"] = group.roles["load"]


def amend_previous(previous: SetGroup, group: SetGroup) -> bool:
    """Merge `group` into `previous` if it only adds detail to it, and return whether it did."""
    if any(amount.is_repeat for amount in group.roles.values()):
        last_set = {role: keep_last(amount) for role, amount in previous.roles.items()}
        group.roles = last_set | group.roles
        return False
    if "correction" in group.markers:
        previous.roles |= group.roles
        return True
    set_count = count_sets(previous)
    if previous.roles.keys() == {"load"} and group.roles.keys() == {"load", "reps"}:
        loads = previous.roles["load"].values + group.roles["load"].values
        if len(loads) == len(group.roles["reps"].values):  # "35s, 40s for 10, 8"
            group.roles["load"] = replace(group.roles["load"], values=loads)
    is_last_set = "open_ended" in previous.markers or (
        "last_set" in group.markers and set_count > 1
    )
    if len(group.roles) != 1 or set_count > MAX_SETS or (set_count == 1 and not is_last_set):
        return False
    [(role, amount)] = group.roles.items()
    values = amend_values(previous, role, amount, is_last_set)
    if values:
        previous.roles[role] = replace(previous.roles[role], values=values)
    return bool(values)


def amend_values(
    previous: SetGroup, role: Role, amount: Amount, is_last_set: bool
) -> tuple[float, ...]:
    if role not in ("reps", "load") or role not in previous.roles:
        return ()
    set_count, values = count_sets(previous), previous.roles[role].values
    if "sets" in previous.roles and len(amount.values) == set_count:
        return amount.values  # "5x5 (5,5,5,4,3)"
    if is_last_set and len(values) == 1:
        return values * (set_count - 1) + amount.values[:1]  # "3x5, last set 4"
    is_similar_load = role == "load" and min(amount.values) >= values[-1] / 2
    if is_similar_load and len(values) + len(amount.values) == set_count:
        return values + amount.values  # "3x10 20kg, 25kg, 30kg"
    return ()


def subtract_missed_rep(group: SetGroup) -> None:
    """Read "3x5, missed the last rep" as 5, 5 and 4. A list of reps already says what was made."""
    reps, set_count = group.roles.get("reps"), count_sets(group)
    if "missed_rep" in group.markers and reps and not reps.is_list and 1 < set_count <= MAX_SETS:
        values = reps.values * (set_count - 1) + (reps.largest - 1,)
        group.roles["reps"] = replace(reps, values=values)


def keep_last(amount: Amount) -> Amount:
    return replace(amount, values=amount.values[-1:])


def count_reps(group: SetGroup) -> float:
    reps = group.roles["reps"].values if "reps" in group.roles else (0,)
    return sum(reps) if len(reps) > 1 else reps[0] * count_sets(group)


def drop_total(groups: list[SetGroup], traits: ExerciseTraits) -> list[SetGroup]:
    """Drop a rep total that is written next to its breakdown: "60 burpees, 4 sets of 15"."""
    total = sum(map(count_reps, groups))
    for group in groups[:1] + groups[-1:]:
        load = group.roles.get("load")
        if not traits.is_loaded and load and not load.role and load.values == (total,):
            del group.roles["load"]
        others = [other for other in groups if other is not group]
        if count_sets(group) > 1 or sum(map(count_sets, others)) < 2:
            continue
        is_marked = "total" in group.markers and len(group.roles) == 1
        is_counted = not load or ("counted_name" in group.markers and not group.is_bare_pair)
        has_other_load = any("load" in other.roles for other in others)
        is_sum = 0 < count_reps(group) * 2 == total and is_counted and not (load and has_other_load)
        if is_marked or is_sum:
            if load and is_sum:
                others[0].roles["load"] = load
            return others
    return groups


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
    if "sets" not in scheme.roles:  # "squat triples: up to 140 for 3"
        repeats_reps = scheme.roles.keys() == {"reps"} and count_reps(scheme) in map(
            count_reps, others
        )
        return traits.is_loaded and repeats_reps and "load" in others[0].roles
    if "load" not in scheme.roles and traits.is_loaded:
        return "load" in others[0].roles and others[0].has_effort
    load = scheme.roles["load"].values if "load" in scheme.roles else (0,)
    has_same_load = all(
        "sets" not in group.roles and group.roles.get("load", Amount(load)).values == load
        for group in others
    )
    return has_same_load and 1 < count_sets(scheme) == sum(map(count_sets, others))
