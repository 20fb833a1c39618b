from typing import Any

from django.core.management.base import BaseCommand

from chalkline.catalog.loading.datasets import DATASETS, is_dataset_loaded, load_dataset


class Command(BaseCommand):
    help = "Load the bundled foods, products and exercises. Unchanged datasets are skipped."

    def handle(self, *args: Any, **options: Any) -> None:
        for dataset in DATASETS:
            if not is_dataset_loaded(dataset):
                load_dataset(dataset, report_progress=self.report_progress)
                self.stdout.write("")

    def report_progress(self, dataset_name: str, row_count: int) -> None:
        self.stdout.write(f"\rLoading {dataset_name}: {row_count:,}", ending="")
        self.stdout.flush()
