"""The request bodies that the sample objects and the sample requests share."""

from dataclasses import dataclass, field
from io import BytesIO
from typing import Any
from uuid import uuid4

from django.utils import timezone
from PIL import Image

from chalkline.core.entry_types import EntryKind
from chalkline.logbook.payloads import EntryData, MeasurementData

Json = dict[str, Any]

BARCODE = "5000000000017"
GOAL = {"metric": "protein_g", "target": 150, "direction": "atLeast", "period": "day"}
METRIC = {"key": "focus", "label": "Focus", "unit": "", "aggregation": "avg"}
STEP = {"exercise": "squat", "sets": 3, "reps": 5, "load": 100, "restSec": 90}
PLAN = {"title": "Legs", "steps": [STEP]}
REMINDER = {"text": "Weigh in", "rrule": "FREQ=DAILY;BYHOUR=7;BYMINUTE=0"}
WIDGET = {"type": "line", "metricKeys": ["weight"], "range": "30d", "aggregation": "last"}
DASHBOARD = {"title": "Cut", "widgets": [WIDGET]}


@dataclass(frozen=True)
class Sample:
    path_values: list[Any] = field(default_factory=list)
    # The query of a GET request, and the body of any other.
    data: Json = field(default_factory=dict)
    file: bytes = b""


def build_entry(kind: EntryKind, **fields: Any) -> EntryData:
    now = timezone.now()
    return EntryData(kind=kind, occurred_at=now, local_date=now.date(), source="manual", **fields)


def build_weight(value: float, **fields: Any) -> EntryData:
    measurement = MeasurementData(metric_key="weight", value=value, unit="kg")
    return build_entry("weight", measurement=measurement, **fields)


def build_message(text: str, **fields: Any) -> Json:
    return {"id": str(uuid4()), "text": text, "createdAt": timezone.now().isoformat(), **fields}


def build_session(plan_id: str, title: str = "Legs") -> Json:
    now = timezone.now().isoformat()
    progress = {"state": "active", "currentStep": 0, "currentSet": 0, "endedAt": None}
    return {"planId": plan_id, "title": title, "startedAt": now, "updatedAt": now, **progress}


def build_image_upload(**fields: Any) -> Sample:
    content = BytesIO()
    Image.new("RGB", (64, 48)).save(content, "JPEG")
    return Sample(data={"kind": "image", **fields}, file=content.getvalue())


def build_csv_upload(exercise: str) -> Sample:
    """Return a Strong export with one valid row and one that is skipped."""
    rows = [f"{date},{exercise},1,100,5" for date in ("2025-03-04 18:02:11", "unknown")]
    return Sample(file="\n".join(["Date,Exercise Name,Set Order,Weight,Reps", *rows]).encode())
