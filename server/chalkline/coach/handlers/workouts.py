"""Starts a guided workout."""

from collections.abc import Sequence

from chalkline.coach.answers.next_lift import build_no_plans_reply, describe_first_step
from chalkline.coach.cards.training import build_workout_plan_card
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    emphasize_text,
    format_list,
    quote_text,
)
from chalkline.coach.reply import FollowUp, Reply
from chalkline.coach.selectors import find_last_shown_plan_id
from chalkline.parsing.commands.training import StartWorkout
from chalkline.parsing.training.titles import find_matching_titles
from chalkline.training.models import WorkoutPlan
from chalkline.training.selectors import (
    choose_next_plan,
    list_workout_plans,
)
from chalkline.training.sessions import start_workout_session

MAX_OFFERED_PLAN_COUNT = 4


def handle_start_workout(command: StartWorkout, context: CommandContext) -> Reply:
    plans = list(list_workout_plans(context.user))
    if not plans:
        return build_no_plans_reply()
    if command.plan_title:
        titles = find_matching_titles(command.plan_title, [plan.title for plan in plans])
        if not titles:
            return build_unknown_plan_reply(command.plan_title, plans)
        plans = [plan for plan in plans if plan.title in titles]
    elif command.is_last_shown:
        plan_id = find_last_shown_plan_id(context.user)
        plans = [plan for plan in plans if str(plan.id) == plan_id] or plans

    plan = choose_next_plan(plans)
    start_workout_session(user=context.user, plan=plan)
    first_step = describe_first_step(plan, context)
    return Reply(
        [f"Starting {emphasize_text(plan.title)}.", first_step], [build_workout_plan_card(plan)]
    )


def build_unknown_plan_reply(title: str, plans: Sequence[WorkoutPlan]) -> Reply:
    titles = [plan.title for plan in plans[:MAX_OFFERED_PLAN_COUNT]]
    return Reply(
        [f"You have no plan called {quote_text(title)}. I can start {format_list(titles, 'or')}."],
        follow_ups=[FollowUp(f"Start {title}", f"Start {title}") for title in titles],
    )
