from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile
from zoneinfo import ZoneInfo

from asgiref.sync import async_to_sync
from django.core.files.uploadedfile import SimpleUploadedFile

from chalkline.import_export.models import ImportJob
from chalkline.import_export.reading.uploads import read_upload
from chalkline.import_export.tasks import process_imports
from chalkline.import_export.types import ReadOptions

STRONG_HEADER = (
    "Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,"
    "Workout Notes,RPE"
)
HEVY_HEADER = (
    '"title","start_time","end_time","description","exercise_title","superset_id",'
    '"exercise_notes","set_index","set_type","weight_kg","reps","distance_km",'
    '"duration_seconds","rpe"'
)
SERVINGS_HEADER = "Day,Time,Group,Food Name,Amount,Energy (kcal),Carbs (g),Fat (g),Protein (g)"


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_strong_row(exercise="Squat (Barbell)", *, load=100, order=1, date="2025-03-04 18:02:11"):
    return f'{date},"Legs",1h 4m,"{exercise}",{order},{load},5.0,0,0.0,"","",'


def build_strong_csv(*rows):
    return build_csv(STRONG_HEADER, *rows)


def build_zip(members):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return output.getvalue()


def read_content(content, *, zone="UTC", units="kg", distance_unit="km", date_order=""):
    options = ReadOptions(ZoneInfo(zone), units, distance_unit, date_order)
    return read_upload("export.csv", content, options)


def read_lines(*lines, **options):
    return read_content(build_csv(*lines), **options)


def list_sets(parsed):
    return [workout_set for entry in parsed.entries for workout_set in entry.sets]


def upload_file(api_client, content, **options):
    body = {"file": SimpleUploadedFile("export.csv", content), **options}
    return api_client.post("/api/v1/imports", body, format="multipart")


def preview_file(api_client, content, **options):
    response = upload_file(api_client, content, **options)
    assert response.status_code == 201, response.json()
    return response.json()


def get_import(api_client, job):
    return api_client.get(f"/api/v1/imports/{job['id']}").json()


def post_action(api_client, job, action):
    return api_client.post(f"/api/v1/imports/{job['id']}/{action}")


def run_worker(job):
    process_imports(ImportJob.objects.get(id=job["id"]).user_id)


def run_action(api_client, job, action):
    assert post_action(api_client, job, action).status_code == 200
    run_worker(job)
    return get_import(api_client, job)


def import_file(api_client, content, **options):
    return run_action(api_client, preview_file(api_client, content, **options), "commit")


def list_entries(api_client):
    entries = api_client.get("/api/v1/entries").json()["entries"]
    live_entries = [entry for entry in entries if not entry["deleted"]]
    return sorted(live_entries, key=lambda entry: (entry["occurredAt"], entry["id"]))


def list_results(api_client, path):
    return api_client.get(f"/api/v1/{path}").json()["results"]


@async_to_sync
async def read_chunks(response):
    return [chunk async for chunk in response.streaming_content]


def download_export(api_client, **query):
    return b"".join(read_chunks(api_client.get("/api/v1/export", query)))


def read_members(content):
    archive = ZipFile(BytesIO(content))
    return {name: archive.read(name) for name in archive.namelist()}
