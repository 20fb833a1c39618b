"""The bundled datasets, each loaded once for a given content."""

import hashlib
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path

from django.db import models, transaction

from chalkline.catalog.loading import files
from chalkline.catalog.loading.batches import upsert_in_batches
from chalkline.catalog.loading.foods import build_common_foods, build_usda_foods
from chalkline.catalog.loading.products import build_bundled_products
from chalkline.catalog.models import Exercise, Food, LoadedDataset, Product
from chalkline.parsing.meals.common_foods import COMMON_FOODS_PATH


@dataclass(frozen=True)
class Dataset:
    name: str
    paths: list[Path]
    build_rows: Callable[[], Iterable[models.Model]]
    # Deleted before a load, so that a row removed from the files leaves the table.
    replaced_rows: "models.QuerySet[models.Model]"

    def compute_checksum(self) -> str:
        return hashlib.sha256(b"".join(path.read_bytes() for path in self.paths)).hexdigest()


def build_exercises() -> Iterator[Exercise]:
    for row in files.read_rows(files.EXERCISES_PATH):
        yield Exercise(
            name=row["name"],
            category=row["category"],
            equipment=row["equipment"],
            muscles=row["primary_muscles"].split(";"),
        )


DATASETS = [
    Dataset("exercises", [files.EXERCISES_PATH], build_exercises, Exercise.objects.all()),
    Dataset(
        "foods",
        [files.FOODS_PATH, files.PORTIONS_PATH, files.ALIASES_PATH],
        build_usda_foods,
        Food.objects.exclude(tier=Food.Tier.COMMON),
    ),
    Dataset(
        "common foods",
        [COMMON_FOODS_PATH, files.FOODS_PATH, files.PRODUCTS_PATH],
        build_common_foods,
        Food.objects.filter(tier=Food.Tier.COMMON),
    ),
    # No product is deleted, because the table can also hold the full Open Food Facts export.
    Dataset("products", [files.PRODUCTS_PATH], build_bundled_products, Product.objects.none()),
]


def is_dataset_loaded(dataset: Dataset) -> bool:
    checksum = dataset.compute_checksum()
    return LoadedDataset.objects.filter(name=dataset.name, checksum=checksum).exists()


@transaction.atomic
def load_dataset(dataset: Dataset, *, report_progress: Callable[[str, int], None]) -> None:
    """Load `dataset` in one transaction, so that an interrupted load changes nothing."""
    dataset.replaced_rows.delete()
    for row_count in upsert_in_batches(dataset.replaced_rows.model, dataset.build_rows()):
        report_progress(dataset.name, row_count)
    LoadedDataset.objects.update_or_create(
        name=dataset.name, defaults={"checksum": dataset.compute_checksum()}
    )
