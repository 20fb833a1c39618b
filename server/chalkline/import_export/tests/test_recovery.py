from unittest.mock import Mock

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from chalkline.import_export.importing import runner
from chalkline.import_export.importing.leases import LeaseLostError, claim_next_job
from chalkline.import_export.models import ImportJob
from chalkline.import_export.tasks import enqueue_pending_imports, process_imports
from chalkline.import_export.tests.helpers import (
    build_csv,
    get_import,
    list_entries,
    post_action,
    preview_file,
    run_action,
    run_worker,
)

WEIGHTS = build_csv("Date,Weight", *[f"2025-03-0{day},80" for day in range(1, 6)])


@pytest.fixture(autouse=True)
def inline_worker(monkeypatch):
    monkeypatch.setattr(runner, "BATCH_SIZE", 2)
    monkeypatch.setattr(process_imports, "delay", process_imports)


@pytest.fixture
def job(api_client):
    return post_action(api_client, preview_file(api_client, WEIGHTS), "commit").json()


def expire_leases():
    ImportJob.objects.update(lease_expires_at=timezone.now())


def kill_worker_in_second_batch(job):
    save_entries = Mock(wraps=runner.save_entries)

    def save_then_exit(**arguments):
        saved_entries = save_entries(**arguments)
        if save_entries.call_count == 2:
            raise SystemExit
        return saved_entries

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(runner, "save_entries", save_then_exit)
        with pytest.raises(SystemExit):
            run_worker(job)


def test_a_killed_job_resumes_without_doubling(api_client, job):
    kill_worker_in_second_batch(job)
    assert get_import(api_client, job)["progress"] == 0.4

    expire_leases()
    enqueue_pending_imports()

    result = get_import(api_client, job)
    assert (result["status"], result["entryCount"], result["duplicateCount"]) == ("done", 5, 0)
    assert len(list_entries(api_client)) == 5


def test_a_commit_with_redis_down_is_picked_up_later(
    api_client, django_capture_on_commit_callbacks
):
    job = preview_file(api_client, WEIGHTS)
    with pytest.MonkeyPatch.context() as patch, django_capture_on_commit_callbacks(execute=True):
        patch.setattr(process_imports, "delay", Mock(side_effect=OperationalError))
        assert post_action(api_client, job, "commit").json()["status"] == "running"

    enqueue_pending_imports()

    assert len(list_entries(api_client)) == 5


def test_a_worker_that_lost_its_lease_saves_nothing(api_client, user, job):
    stalled_job = claim_next_job(user.id)
    expire_leases()
    run_worker(job)
    run_action(api_client, job, "undo")

    with pytest.raises(LeaseLostError):
        runner.run_import(stalled_job)
    assert list_entries(api_client) == []


def test_a_job_that_keeps_failing_ends_as_failed_and_can_be_undone(api_client, job, monkeypatch):
    monkeypatch.setattr(runner, "MAX_ATTEMPT_COUNT", 1)
    kill_worker_in_second_batch(job)
    expire_leases()

    run_worker(job)
    assert get_import(api_client, job)["status"] == "failed"

    run_action(api_client, job, "undo")
    assert list_entries(api_client) == []


def test_two_queued_imports_of_one_file_save_it_once(api_client, job):
    second_job = run_action(api_client, preview_file(api_client, WEIGHTS), "commit")

    assert (get_import(api_client, job)["entryCount"], second_job["entryCount"]) == (5, 0)
