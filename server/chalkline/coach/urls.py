from django.urls import path

from chalkline.coach.views.cards import ConfirmCardView, DiscardCardView, UndoCardView
from chalkline.coach.views.facts import UserFactListView, UserFactView
from chalkline.coach.views.llm import CapabilitiesView, SpeechView
from chalkline.coach.views.messages import AssistantView, ChatTurnView, ChatView, MessageListView

CARD_PATH = "messages/<uuid:message_id>/cards/<int:card_index>"

urlpatterns = [
    path("assistant", AssistantView.as_view()),
    path("capabilities", CapabilitiesView.as_view()),
    path("chat", ChatView.as_view()),
    path("chat/<uuid:message_id>", ChatTurnView.as_view()),
    path("facts", UserFactListView.as_view()),
    path("facts/<uuid:fact_id>", UserFactView.as_view()),
    path("messages", MessageListView.as_view()),
    path("messages/<uuid:message_id>/speech", SpeechView.as_view()),
    path(f"{CARD_PATH}/confirm", ConfirmCardView.as_view()),
    path(f"{CARD_PATH}/discard", DiscardCardView.as_view()),
    path(f"{CARD_PATH}/undo", UndoCardView.as_view()),
]
