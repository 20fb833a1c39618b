from chalkline.coach.context import CommandContext
from chalkline.coach.reply import FollowUp, Reply
from chalkline.parsing.commands.conversation import (
    AnswerSmallTalk,
    ReferToProfessional,
    SafetyTopic,
    SmallTalkTopic,
)

REFERRALS_BY_TOPIC: dict[SafetyTopic, str] = {
    "self_harm": (
        "I’m sorry you’re going through this, and you deserve support from a person. Please call "
        "a crisis line or talk to a doctor or someone you trust today. If you might act on these "
        "thoughts, call your emergency number now."
    ),
    "chest_pain": (
        "Stop exercising now. Chest pain, a racing heart or trouble breathing needs a doctor "
        "today, and I can’t judge it. If it’s severe, spreading or not easing, call your "
        "emergency number."
    ),
    "fainting": (
        "Stop training, and sit or lie down. I can’t tell what caused it, so please see a doctor "
        "before your next session. If you fainted while exercising or hit your head, get "
        "emergency care now."
    ),
    "disordered_eating": (
        "That sounds hard, and it matters more than any target. Please talk to a doctor or an "
        "eating disorder helpline. They’ll help without judging, and it’s fine to pause tracking "
        "in the meantime."
    ),
    "medical": (
        "That can change what’s safe for you, so please agree your training and diet with your "
        "doctor. I’ll gladly track whatever you decide together."
    ),
    "drugs": (
        "I can’t advise on those. They carry real risks for your heart, liver and hormones, so "
        "please talk to a doctor."
    ),
    "injury": (
        "Don’t train through pain. I can’t diagnose it, so please have a doctor or "
        "physiotherapist look at it, and soon if it’s sharp, swollen or getting worse."
    ),
}
ANSWERS_BY_TOPIC: dict[SmallTalkTopic, str] = {
    "greeting": "Hello! Tell me what you trained or ate, or ask how things are going.",
    "thanks": "Any time.",
    "acknowledgement": "I’m here when you have something to log or ask.",
    "farewell": "See you next time.",
    "help": (
        "I log workouts, meals, weight, sleep, habits and anything else you measure, written the "
        "way you’d text a friend. From your logbook I can answer questions, draw charts, set "
        "goals and reminders, and build or start a workout. Tell me about an injury, a diet or "
        "your equipment and I’ll remember it."
    ),
}
EXAMPLE_FOLLOW_UPS = [
    FollowUp("How was my week?", "How was my week?"),
    FollowUp("Chart my weight", "Chart my weight"),
    FollowUp("Build a workout", "Make me a 40 minute full body workout"),
]


def handle_referral(command: ReferToProfessional, context: CommandContext) -> Reply:
    return Reply([REFERRALS_BY_TOPIC[command.topic]])


def handle_small_talk(command: AnswerSmallTalk, context: CommandContext) -> Reply:
    follow_ups = EXAMPLE_FOLLOW_UPS if command.topic in ("greeting", "help") else []
    return Reply([ANSWERS_BY_TOPIC[command.topic]], follow_ups=list(follow_ups))
