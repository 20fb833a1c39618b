from rest_framework import serializers

from chalkline.core.bounds import MAX_KEY_LENGTH
from chalkline.core.serializers import CamelCaseSerializer


class ExerciseRenameSerializer(CamelCaseSerializer):
    exercise = serializers.CharField(max_length=MAX_KEY_LENGTH)
    new_name = serializers.CharField(max_length=MAX_KEY_LENGTH)


class RenamedExerciseSerializer(CamelCaseSerializer):
    exercise = serializers.CharField()
    entry_count = serializers.IntegerField()
