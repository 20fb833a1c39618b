"""Commands that log, repeat and correct meals."""

from datetime import date
from typing import Literal

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from chalkline.parsing.commands.base import Command, CommandModel, LogCommand

MAX_LOOKUP_ITEM_COUNT = 6

MealType = Literal["breakfast", "brunch", "lunch", "dinner", "snack", "dessert"]
PortionSize = Literal["mini", "small", "medium", "large", "double"]

MAX_FOOD_NAME_LENGTH = 100


class Nutrients(CommandModel):
    kcal: float | None = None
    protein_g: float | None = None
    carbs_g: float | None = None
    fat_g: float | None = None


class FoodPhrase(CommandModel):
    name: str = Field(
        max_length=MAX_FOOD_NAME_LENGTH,
        description="One food's everyday name, without its amount: 'brown rice'.",
    )
    quantity: float | None = Field(default=None, gt=0, description="Omit for one usual serving.")
    unit: str = Field(
        default="",
        max_length=20,
        description="A singular unit such as g, ml, oz, cup, tbsp or slice. Omit for a count.",
    )
    size: PortionSize | None = None
    stated: Nutrients | None = Field(
        default=None, description="Figures that the user or a label gave, for the whole amount."
    )
    estimate: Nutrients | None = Field(
        default=None,
        description="Your estimate for the whole amount, used if the food table lacks this food.",
    )
    # How many preceding items `stated` may cover too, as in "eggs and toast 350 kcal".
    shared_count: SkipJsonSchema[int] = Field(default=0, ge=0)
    # The fraction of the usual serving that a topping with no `quantity` gets.
    portion_factor: SkipJsonSchema[float] = Field(default=1, gt=0)


class LogMeal(LogCommand):
    """Log one meal, snack or drink that the user had. For a photo, give each item in grams."""

    meal_type: MealType | None = None
    items: list[FoodPhrase] = Field(default_factory=list)
    stated: Nutrients | None = Field(
        default=None, description="Totals that the user gave for the whole meal."
    )


class LookUpFood(Command):
    """Give the calories and macros of foods from the food table, without logging them."""

    items: list[FoodPhrase] = Field(
        default=[], max_length=MAX_LOOKUP_ITEM_COUNT, description="Omit for the meal just logged."
    )


class RepeatMeal(LogCommand):
    """Log a meal from the user's history again."""

    meal_type: MealType | None = None
    source_date: date | None = Field(
        default=None, description="The date of the meal to repeat. Omit for the user's usual one."
    )


class CorrectMeal(Command):
    """Change the meal that was logged last."""

    items: list[FoodPhrase] = Field(
        default_factory=list,
        description=(
            "Each replaces the item of the same food, or is added. "
            "One with an empty name changes the amount of the last item."
        ),
    )
    removed_names: list[str] = Field(default_factory=list)
    stated: Nutrients | None = Field(default=None, description="New totals for the meal.")
