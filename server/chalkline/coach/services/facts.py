from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from chalkline.accounts.models import User
from chalkline.coach.errors import TooManyFactsError
from chalkline.coach.models import UserFact
from chalkline.coach.selectors import list_user_facts
from chalkline.core.locks import acquire_transaction_lock
from chalkline.parsing.conversation.phrases import simplify_text
from chalkline.parsing.memory.facts import classify_fact

MAX_FACT_COUNT = 50
STOP_WORDS = {"a", "am", "an", "have", "i", "im", "is", "my", "the"}


@transaction.atomic
def create_user_fact(*, user: User, text: str) -> UserFact:
    """Store `text`, replacing the facts that it restates."""
    acquire_transaction_lock(f"facts:{user.id}")
    fact = UserFact(user=user)
    set_fact_text(fact, text)
    existing_facts = list_user_facts(user)
    replaced_ids = [other.id for other in existing_facts if is_replacement(fact, other)]
    if len(existing_facts) - len(replaced_ids) >= MAX_FACT_COUNT:
        raise TooManyFactsError
    UserFact.objects.filter(id__in=replaced_ids).delete()
    fact.save(force_insert=True)
    return fact


@transaction.atomic
def update_user_fact(*, user: User, fact_id: UUID, text: str) -> UserFact:
    fact = get_object_or_404(UserFact.objects.select_for_update(), user=user, id=fact_id)
    set_fact_text(fact, text)
    fact.save()
    return fact


def delete_user_fact(*, user: User, fact_id: UUID) -> None:
    get_object_or_404(UserFact, user=user, id=fact_id).delete()


def delete_matching_facts(*, user: User, subject: str) -> list[UserFact]:
    """Delete and return the facts that contain every key word of `subject`."""
    keywords = set(simplify_text(subject).split()) - STOP_WORDS
    facts = [
        fact
        for fact in list_user_facts(user)
        if keywords and keywords <= {*simplify_text(fact.text).split(), *fact.subjects}
    ]
    UserFact.objects.filter(id__in=[fact.id for fact in facts]).delete()
    return facts


def set_fact_text(fact: UserFact, text: str) -> None:
    classification = classify_fact(text)
    fact.text = text
    fact.category = classification.category
    fact.subjects = classification.subjects


def is_replacement(fact: UserFact, other: UserFact) -> bool:
    words = simplify_text(fact.text).split()
    lists_all_equipment = fact.category == "equipment" and bool({"only", "just", "all"} & {*words})
    if lists_all_equipment:
        return other.category == "equipment"
    return words == simplify_text(other.text).split()
