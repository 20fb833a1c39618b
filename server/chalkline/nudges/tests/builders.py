from chalkline.logbook.tests.builders import build_workout, create_entries


def create_plateau(user, exercise="squat", days_ago=(21, 14, 7, 0), **fields):
    create_entries(user, *(build_workout(exercise, days_ago=age, **fields) for age in days_ago))
