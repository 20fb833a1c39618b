"""Saves a dictated plan, or designs one."""

from collections.abc import Collection
from itertools import count
from typing import get_args

from chalkline.accounts.models import User
from chalkline.coach.cards.training import build_workout_plan_card
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import capitalize_first, emphasize_text, format_count, format_list
from chalkline.coach.reply import FollowUp, Reply
from chalkline.coach.selectors import get_user_constraints
from chalkline.core.bounds import Bounds
from chalkline.parsing.commands.training import CreateWorkoutPlan, GenerateWorkoutPlan
from chalkline.parsing.exercises.names import Equipment
from chalkline.training.duration import estimate_duration_min, round_duration_min
from chalkline.training.generation.generator import PlanCriteria, generate_steps, list_avoided_areas
from chalkline.training.models import WorkoutPlan
from chalkline.training.selectors import count_recent_sessions_by_exercise
from chalkline.training.services import create_workout_plan

DURATION_MIN = Bounds(5, 180)
MAX_FOCUS_COUNT_IN_TITLE = 3


def handle_create_workout_plan(command: CreateWorkoutPlan, context: CommandContext) -> Reply:
    user = context.user
    title = choose_unused_title(user, command.title.strip() or "My plan")
    return build_plan_reply(
        "Saved", create_workout_plan(user=user, title=title, steps=command.steps)
    )


def handle_generate_workout_plan(command: GenerateWorkoutPlan, context: CommandContext) -> Reply:
    if command.duration_min not in DURATION_MIN:
        limits = f"{DURATION_MIN.minimum} to {DURATION_MIN.maximum} minutes"
        return Reply([f"I can plan a workout of {limits}. Ask me again with a time in that range."])
    criteria = build_criteria(command, context.user)
    steps = generate_steps(criteria)
    avoided_areas = format_list(list_avoided_areas(criteria))
    if not steps:
        obstacle = (
            f"without loading your {avoided_areas}" if avoided_areas else "with that equipment"
        )
        return Reply(
            [f"I can’t build that workout {obstacle}, so nothing was saved."],
            follow_ups=[FollowUp("Full body instead", "Give me a full body workout")],
        )

    title = choose_unused_title(context.user, build_title(command))
    reply = build_plan_reply(
        "Here’s", create_workout_plan(user=context.user, title=title, steps=steps)
    )
    if avoided_areas:
        reply.sentences.append(f"I left out what loads your {avoided_areas}.")
    if any(step.exercise in criteria.session_counts for step in steps):
        reply.closing_sentences.append("Your last sessions set the loads of lifts you’ve done.")
    return reply


def build_criteria(command: GenerateWorkoutPlan, user: User) -> PlanCriteria:
    constraints = get_user_constraints(user)
    equipment: Collection[str] = command.equipment or constraints.equipment or get_args(Equipment)
    return PlanCriteria(
        focuses=command.focuses,
        duration_min=command.duration_min,
        goal_type=user.profile.goal_type,
        equipment=set(equipment).difference(command.excluded_equipment),
        injured_areas=constraints.injured_areas,
        session_counts=count_recent_sessions_by_exercise(user),
    )


def build_title(command: GenerateWorkoutPlan) -> str:
    focus = format_list(command.focuses[:MAX_FOCUS_COUNT_IN_TITLE]).replace("_", " ")
    return capitalize_first(
        f"{command.equipment[0]} {focus}" if len(command.equipment) == 1 else focus
    )


def choose_unused_title(user: User, title: str) -> str:
    used_titles = set(user.workout_plans.values_list("title", flat=True))
    candidates = (title if number == 1 else f"{title} {number}" for number in count(1))
    return next(candidate for candidate in candidates if candidate not in used_titles)


def describe_plan(plan: WorkoutPlan) -> str:
    steps = plan.steps.all()
    duration_min = round_duration_min(estimate_duration_min(steps))
    size = f"{format_count(len(steps), 'exercise')}, about {duration_min} minutes"
    return f"{emphasize_text(plan.title)}: {size}"


def build_plan_reply(verb: str, plan: WorkoutPlan) -> Reply:
    return Reply([f"{verb} {describe_plan(plan)}."], [build_workout_plan_card(plan)])
