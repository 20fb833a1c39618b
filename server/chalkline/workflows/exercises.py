from dataclasses import dataclass, replace

from django.db import transaction

from chalkline.accounts.models import User
from chalkline.analytics.goals.services import rename_exercise_in_goals
from chalkline.coach.notes.exercise_aliases import rename_exercise_in_aliases
from chalkline.core.text import normalize_name
from chalkline.dashboards.services import rename_exercise_in_widgets
from chalkline.logbook.models import Entry, WorkoutSet
from chalkline.logbook.rows import load_entries
from chalkline.logbook.services import save_entries
from chalkline.logbook.writer import lock_logbook
from chalkline.parsing.exercises.names import resolve_exercise_name
from chalkline.training.services import rename_exercise_in_plans


@dataclass(frozen=True)
class RenamedExercise:
    exercise: str
    entry_count: int


@transaction.atomic
def rename_exercise(*, user: User, exercise: str, new_name: str) -> RenamedExercise:
    """Rename `exercise` throughout. If `new_name` has a history too, the two are merged."""
    old_exercise, new_exercise = normalize_name(exercise), resolve_exercise_name(new_name)
    entry_count = rename_logged_exercise(user, old_exercise, new_exercise)
    rename_exercise_in_goals(user=user, old_name=old_exercise, new_name=new_exercise)
    rename_exercise_in_widgets(user=user, old_name=old_exercise, new_name=new_exercise)
    rename_exercise_in_plans(user=user, old_name=old_exercise, new_name=new_exercise)
    rename_exercise_in_aliases(user=user, old_name=old_exercise, new_name=new_exercise)
    return RenamedExercise(new_exercise, entry_count)


def rename_logged_exercise(user: User, old_exercise: str, new_exercise: str) -> int:
    lock_logbook(user)
    # Deleted entries are renamed too, so that restoring one does not bring the old name back.
    sets = WorkoutSet.objects.filter(user=user, exercise=old_exercise)
    renamed_entries = [
        replace(entry, sets=[replace(item, exercise=new_exercise) for item in entry.sets])
        for entry in load_entries(Entry.objects.filter(id__in=sets.values("entry_id")))
    ]
    return sum(not entry.deleted for entry in save_entries(user=user, entries=renamed_entries))
