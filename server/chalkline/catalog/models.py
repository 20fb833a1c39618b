from typing import Literal

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models

from chalkline.accounts.models import User
from chalkline.core.choices import build_choices

# "off" is Open Food Facts.
FoodSource = Literal["usda", "off", "user"]


class NutritionFacts(models.Model):
    """Nutrients per 100 g, or per 100 ml of a packaged liquid."""

    name = models.TextField()
    kcal100 = models.FloatField()
    protein100 = models.FloatField(null=True)
    carbs100 = models.FloatField(null=True)
    fat100 = models.FloatField(null=True)
    # The lexemes come from `split_words`. PostgreSQL's stemmers break prefix matching.
    search_vector = SearchVectorField()

    class Meta:
        abstract = True


class Food(NutritionFacts):
    """A USDA food, or a common food: a USDA row under its everyday name."""

    class Tier(models.IntegerChoices):
        COMMON = 0
        FNDDS = 1
        SR28 = 2

    id = models.TextField(primary_key=True)
    tier = models.SmallIntegerField(choices=Tier)
    # Search order within `tier`, lowest first.
    rank = models.IntegerField()
    # Normalized names that denote this food itself, as opposed to one of its ingredients.
    keys = ArrayField(models.TextField())
    # `Portion` fields. The first portion is the usual one.
    portions = models.JSONField()

    class Meta:
        indexes = [GinIndex(fields=["search_vector"], name="food_search", fastupdate=False)]


class Product(NutritionFacts):
    barcode = models.CharField(primary_key=True, max_length=14)
    brand = models.TextField()
    serving_g = models.FloatField(null=True)
    source = models.CharField(max_length=4, choices=build_choices(FoodSource))

    class Meta:
        indexes = [GinIndex(fields=["search_vector"], name="product_search")]


class UserFood(NutritionFacts):
    """A food that a user entered or corrected. The ODbL keeps these out of `Product`."""

    user = models.ForeignKey(User, models.CASCADE, db_index=False)
    # A normalized barcode, or the normalized words that the user writes for this food.
    key = models.TextField()
    barcode = models.CharField(max_length=14, blank=True)
    portion_quantity = models.FloatField()
    portion_unit = models.TextField()
    portion_g = models.FloatField()
    # False when `portion_g` is only a nominal weight for one serving.
    is_weighed = models.BooleanField(default=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "key"], name="unique_user_food")]


class Exercise(models.Model):
    name = models.TextField(primary_key=True)
    category = models.TextField()
    equipment = models.TextField()
    muscles = ArrayField(models.TextField())


class LoadedDataset(models.Model):
    """The checksum of a reference dataset's files when it was last loaded in full."""

    name = models.TextField(primary_key=True)
    checksum = models.TextField()
