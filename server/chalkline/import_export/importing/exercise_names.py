"""Joins the exercise names of a file to the user's existing histories."""

from dataclasses import replace

from chalkline.accounts.models import User
from chalkline.coach.notes.exercise_aliases import get_exercise_aliases
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.selectors import list_logged_exercises
from chalkline.parsing.exercises.names import find_logged_name, resolve_exercise_name


def join_exercise_histories(user: User, entries: list[EntryData]) -> list[EntryData]:
    names = resolve_names(user, {entry.sets[0].exercise for entry in entries if entry.sets})
    return [
        rename_exercise(entry, names[entry.sets[0].exercise]) if entry.sets else entry
        for entry in entries
    ]


def resolve_names(user: User, file_names: set[str]) -> dict[str, str]:
    logged_names = frozenset(list_logged_exercises(user))
    aliases = get_exercise_aliases(user)

    def resolve_name(file_name: str) -> str:
        name = find_logged_name(resolve_exercise_name(file_name), logged_names)
        return name if name in logged_names else aliases.get(name, name)

    return {file_name: resolve_name(file_name) for file_name in file_names}


def rename_exercise(entry: EntryData, name: str) -> EntryData:
    if name == entry.sets[0].exercise:
        return entry
    return replace(entry, sets=[replace(item, exercise=name) for item in entry.sets])
