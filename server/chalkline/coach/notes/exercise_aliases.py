"""Remembers how the user names exercises, so that a correction holds for the next note."""

from collections.abc import Mapping

from django.db.models import OuterRef, Subquery
from django.db.models.functions import Coalesce

from chalkline.accounts.models import User
from chalkline.coach.models import ExerciseAlias
from chalkline.logbook.models import WorkoutSet
from chalkline.logbook.payloads import EntryData
from chalkline.parsing.exercises.names import can_stand_for


def get_exercise_aliases(user: User) -> dict[str, str]:
    entry_sets = WorkoutSet.objects.filter(entry__user=user, entry__client_id=OuterRef("entry_id"))
    rows = ExerciseAlias.objects.filter(user=user).values_list(
        "phrase", Coalesce(Subquery(entry_sets.values("exercise")[:1]), "exercise"), "entry_id"
    )
    # Correcting "bench" to squat fixes a slip. It does not redefine the word.
    return {
        phrase: exercise
        for phrase, exercise, entry_id in rows
        if entry_id is None or can_stand_for(phrase, exercise)
    }


def link_exercise_phrases(*, user: User, entries_by_phrase: Mapping[str, EntryData]) -> None:
    upsert_aliases(
        [
            ExerciseAlias(
                user=user, phrase=phrase, exercise=entry.sets[0].exercise, entry_id=entry.id
            )
            for phrase, entry in entries_by_phrase.items()
        ]
    )


def rename_exercise_in_aliases(*, user: User, old_name: str, new_name: str) -> None:
    aliases = ExerciseAlias.objects.filter(user=user)
    aliases.filter(exercise=old_name).update(exercise=new_name)
    upsert_aliases([ExerciseAlias(user=user, phrase=old_name, exercise=new_name)])
    aliases.filter(phrase=new_name).delete()


def upsert_aliases(aliases: list[ExerciseAlias]) -> None:
    ExerciseAlias.objects.bulk_create(
        aliases,
        update_conflicts=True,
        unique_fields=["user", "phrase"],
        update_fields=["exercise", "entry_id"],
    )
