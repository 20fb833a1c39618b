from django.urls import path

from chalkline.coach.views import cards, facts, llm, messages

CARD_PATH = "messages/<uuid:message_id>/cards/<int:card_index>"

urlpatterns = [
    path("assistant", messages.AssistantView.as_view()),
    path("capabilities", llm.CapabilitiesView.as_view()),
    path("chat", messages.ChatView.as_view()),
    path("chat/<uuid:message_id>", messages.ChatTurnView.as_view()),
    path("facts", facts.UserFactListView.as_view()),
    path("facts/<uuid:fact_id>", facts.UserFactView.as_view()),
    path("messages", messages.MessageListView.as_view()),
    path("messages/<uuid:message_id>/speech", llm.SpeechView.as_view()),
    path(f"{CARD_PATH}/confirm", cards.ConfirmCardView.as_view()),
    path(f"{CARD_PATH}/discard", cards.DiscardCardView.as_view()),
    path(f"{CARD_PATH}/undo", cards.UndoCardView.as_view()),
]
