from chalkline.import_export.formats import cronometer, fitnotes
from chalkline.import_export.formats.hevy import HEVY
from chalkline.import_export.formats.measurements import WEIGHT_CSV
from chalkline.import_export.formats.myfitnesspal import MYFITNESSPAL
from chalkline.import_export.formats.strong import STRONG

# The first match wins, so the formats with the fewest required columns come last.
CSV_FORMATS = [
    STRONG,
    HEVY,
    fitnotes.FITNOTES_WORKOUTS,
    fitnotes.FITNOTES_BODY_TRACKER,
    MYFITNESSPAL,
    cronometer.CRONOMETER_SERVINGS,
    cronometer.CRONOMETER_BIOMETRICS,
    cronometer.CRONOMETER_DAILY_SUMMARY,
    WEIGHT_CSV,
]
