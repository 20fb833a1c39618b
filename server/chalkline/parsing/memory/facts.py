"""Classification of lasting facts that a user states about themselves."""

import re
from dataclasses import dataclass
from typing import Literal

from chalkline.parsing.conversation.phrases import has_affirmed_match, simplify_text
from chalkline.parsing.meals.common_foods import COMMON_FOODS_BY_KEY
from chalkline.parsing.meals.words import build_food_key

FactCategory = Literal["injury", "diet", "avoided_food", "equipment", "other"]


@dataclass(frozen=True)
class FactClassification:
    category: FactCategory
    # Normalized body areas, diets, foods or equipment, according to `category`.
    subjects: list[str]


BODY_AREAS = {
    "shoulder": "shoulders?|rotator cuff",
    "knee": "knees?|acl|meniscus",
    "back": "(my|lower|upper|bad) back|back (pain|injury|problems?)|spine|disc|sciatica",
    "elbow": "elbows?",
    "wrist": "wrists?",
    "hip": "hips?|groin",
    "ankle": "ankles?|achilles|foot|shins?|calf",
    "neck": "neck",
    "hamstring": "hamstrings?",
}
DIETS = {
    "vegan": "vegan|plant based",
    "vegetarian": "vegetarian|veggie|dont eat meat",
    "pescatarian": "pesc[ae]tarian",
    "dairy_free": "dairy free|lactose intolerant|(dont eat|cant eat|cant have|allergic to) dairy",
    "gluten_free": "gluten (free|intolerant)|co?eliac|(dont eat|cant eat|allergic to) gluten",
    "halal": "halal",
    "kosher": "kosher",
    "keto": "keto",
}
EQUIPMENT = {
    "barbell": "barbells?|squat rack|power rack|full gym",
    "dumbbell": "dumb?bells?|dbs|full gym",
    "kettlebell": "kettle ?bells?|full gym",
    "band": "bands?|full gym",
    "cable": "cables?|full gym",
    "machine": "machines?|full gym",
    "bodyweight": "body ?weight|(no|dont have (any|a)) (equipment|weights|gym)|pull ?up bar",
}

INJURY_PATTERN = re.compile(
    r"\b(bad|dodgy|injur(y|ed)|hurt(s|ing)?|pain(ful)?|torn|tore|(sprain|strain|tweak)ed"
    r"|surgery|arthritis|tend[io]nitis|impingement|herniated|sciatica|problems?|issues?)\b"
)
FIRST_PERSON_PATTERN = re.compile(r"^(i|im|ive|my|bad|hurt|tweaked|injured|sprained)\b")
OTHER_PERSON_PATTERN = re.compile(r"\bmy (friend|wife|husband|partner|brother|sister|mum|mom|dad)")
DIET_PATTERN = re.compile(
    r"^(im|i am|i eat|i only eat|i keep|i follow|i went|ive gone|i have|i)"
    r"( (a|on|now|also|mostly|strictly|strict|going))*"
    rf"( (and )?({'|'.join(DIETS.values())})\b)++( diet| disease| food)?( now| btw| by the way)?$"
)
AVOIDED_FOOD_PATTERN = re.compile(
    r"^(?:(?:im|i am) (?:allergic|intolerant) to|i (?:dont|do not|cant|cannot|never) eat) (.+)"
    r"|^i have an? (.+) allergy$"
)
DISLIKE_PATTERN = re.compile(r"^i (?:really )?(?:hate|dislike|dont like|cant stand) (.+)")
NON_FOOD_PATTERN = re.compile(r"\b(enough|much|before|after|until|when|breakfast|lunch|dinner)\b")
EQUIPMENT_FILLER = (
    r"a|an|and|or|some|only|just|got|with|pair|set|of|adjustable|resistance|access|to|at|home|my"
    r"|any|equipment|weights|gym|bench|mat|is|are|up|now|\d+(kg|lbs?)?|kg|lbs?"
)
EQUIPMENT_PATTERN = re.compile(
    r"^(im (\w+ ){1,3}and )?"
    r"(i|ive|all i|all ive|my (home )?gym|at home i|only)( (only|just|now|dont))*"
    r" (have|own|got|has|use|train|lift|work ?out)"
    rf"( ({'|'.join(EQUIPMENT.values())}|{EQUIPMENT_FILLER})\b)++$"
)


def find_subjects(patterns: dict[str, str], phrase: str) -> list[str]:
    return [
        name
        for name, pattern in patterns.items()
        if has_affirmed_match(re.compile(rf"\b({pattern})\b"), phrase)
    ]


def find_injured_areas(phrase: str) -> list[str]:
    is_about_user = FIRST_PERSON_PATTERN.match(phrase) and not OTHER_PERSON_PATTERN.search(phrase)
    if is_about_user and has_affirmed_match(INJURY_PATTERN, phrase):
        return find_subjects(BODY_AREAS, phrase)
    return []


def find_avoided_foods(text: str) -> list[str]:
    phrase = simplify_text(text.replace(",", " and "))
    if match := DISLIKE_PATTERN.match(phrase):
        # People dislike exercises and weekdays too.
        names = split_names(match[1])
        return names if all(build_food_key(name) in COMMON_FOODS_BY_KEY for name in names) else []
    match = AVOIDED_FOOD_PATTERN.match(phrase)
    if match is None or NON_FOOD_PATTERN.search(match[0]):
        return []
    return split_names(match[1] or match[2])


def split_names(phrase: str) -> list[str]:
    return [name.strip() for name in re.split(r"\b(?:and|or)\b", phrase) if name.strip()]


def classify_fact(text: str) -> FactClassification:
    phrase = simplify_text(text)
    if DIET_PATTERN.match(phrase):
        return FactClassification("diet", find_subjects(DIETS, phrase))
    if foods := find_avoided_foods(text):
        return FactClassification("avoided_food", foods)
    if areas := find_injured_areas(phrase):
        return FactClassification("injury", areas)
    if EQUIPMENT_PATTERN.match(phrase) and (equipment := find_subjects(EQUIPMENT, phrase)):
        return FactClassification("equipment", equipment)
    return FactClassification("other", [])
