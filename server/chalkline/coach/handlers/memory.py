from chalkline.coach.cards.facts import build_facts_card
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import format_list, quote_text
from chalkline.coach.reply import Reply
from chalkline.coach.selectors import list_user_facts
from chalkline.coach.services.facts import create_user_fact, delete_matching_facts
from chalkline.parsing.commands.memory import ForgetFact, ListFacts, RememberFact

EFFECTS_BY_CATEGORY = {
    "injury": ["Your workouts will be planned around it."],
    "diet": ["My food suggestions will fit your diet."],
    "avoided_food": ["It stays out of the food I suggest."],
    "equipment": ["New workouts will use only what you have."],
    "other": [],
}


def handle_remember_fact(command: RememberFact, context: CommandContext) -> Reply:
    fact = create_user_fact(user=context.user, text=command.text)
    sentences = ["I’ll remember that.", *EFFECTS_BY_CATEGORY[fact.category]]
    return Reply(sentences, [build_facts_card([fact])])


def handle_forget_fact(command: ForgetFact, context: CommandContext) -> Reply:
    facts = delete_matching_facts(user=context.user, subject=command.subject)
    if not facts:
        return Reply(["I had nothing noted about that, so there’s nothing to forget."])
    return Reply([f"I’ve forgotten {format_list([quote_text(fact.text) for fact in facts])}."])


def handle_list_facts(command: ListFacts, context: CommandContext) -> Reply:
    facts = list_user_facts(context.user)
    if not facts:
        return Reply(
            [
                "Nothing yet, beyond your logbook.",
                "Tell me about an injury, a diet or your equipment and I’ll keep it in mind.",
            ]
        )
    quotes = format_list([quote_text(fact.text) for fact in facts])
    return Reply([f"You’ve told me {quotes}."], [build_facts_card(facts)])
