from collections.abc import Iterable

from chalkline.accounts.models import User
from chalkline.coach.cards.base import Card, CardSerializer, build_card
from chalkline.reminders.models import Reminder
from chalkline.reminders.selectors import list_reminder_details
from chalkline.reminders.serializers import ReminderSerializer


class ReminderCardSerializer(CardSerializer):
    card_type = "reminder"

    reminder = ReminderSerializer()


def build_reminder_cards(user: User, reminders: Iterable[Reminder]) -> list[Card]:
    details = list_reminder_details(user, reminders)
    return [build_card(ReminderCardSerializer, reminder=detail) for detail in details]
