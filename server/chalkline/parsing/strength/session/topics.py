from chalkline.parsing.clauses.types import Segment, Topic
from chalkline.parsing.exercises.names import get_load_type


def get_exercise_topic(segment: Segment) -> Topic | None:
    topics = [topic for topic in segment.head.topics if topic.kind == "strength"]
    return topics[-1] if topics else None


def is_loaded(segment: Segment) -> bool:
    topic = get_exercise_topic(segment)
    return topic is not None and get_load_type(topic.name) == "external"
