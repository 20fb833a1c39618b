from chalkline.coach.cards.confirmation import is_open_confirmation
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import format_list, quote_text
from chalkline.coach.models import Message
from chalkline.coach.notes.descriptions import describe_saved_entries
from chalkline.coach.reply import Reply
from chalkline.coach.selectors import filter_finished_replies
from chalkline.coach.services.cards import confirm_card, discard_card
from chalkline.parsing.commands.conversation import ResolveConfirmation

# A bare "yes" does not reach further back than this.
RECENT_REPLY_COUNT = 3


def handle_resolve_confirmation(command: ResolveConfirmation, context: CommandContext) -> Reply:
    for message in filter_finished_replies(context.user)[:RECENT_REPLY_COUNT]:
        for card_index, card in enumerate(message.cards):
            if is_open_confirmation(card):
                return resolve_card(command, context, message, card_index)
    return Reply(["Nothing is waiting for an answer, so nothing was saved."])


def resolve_card(
    command: ResolveConfirmation, context: CommandContext, message: Message, card_index: int
) -> Reply:
    if not command.is_accepted:
        discard_card(user=context.user, message_id=message.client_id, card_index=card_index)
        return Reply(["Discarded. Nothing was saved."])
    labels = [option["label"] for option in message.cards[card_index]["options"]]
    if command.option_number is None and len(labels) > 1:
        choices = [f"{number} for {quote_text(label)}" for number, label in enumerate(labels, 1)]
        return Reply([f"Which one? Answer {format_list(choices, 'or')}."])
    update = confirm_card(
        user=context.user,
        message_id=message.client_id,
        card_index=card_index,
        option_index=(command.option_number or 1) - 1,
    )
    return Reply([describe_saved_entries(update.entries, context)], entries=update.entries)
