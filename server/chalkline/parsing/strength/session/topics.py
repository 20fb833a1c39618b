from chalkline.parsing.clauses.types import Segment, Topic


def get_exercise_topic(segment: Segment) -> Topic | None:
    topics = [topic for topic in segment.head.topics if topic.kind == "strength"]
    return topics[-1] if topics else None
