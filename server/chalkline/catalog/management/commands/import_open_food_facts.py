from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from chalkline.catalog.loading.batches import upsert_in_batches
from chalkline.catalog.loading.open_food_facts import ExportFormatError, read_export_products
from chalkline.catalog.models import Product


class Command(BaseCommand):
    help = "Add or update products from an Open Food Facts CSV export. Each batch is committed."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path, help="en.openfoodfacts.org.products.csv[.gz]")

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        row_count = 0
        try:
            for row_count in upsert_in_batches(Product, read_export_products(path)):
                self.stdout.write(f"\rImporting: {row_count:,}", ending="")
                self.stdout.flush()
        except (OSError, EOFError, ExportFormatError) as error:
            raise CommandError(f"Cannot read {path}: {error}") from error
        self.stdout.write(f"\rImported {row_count:,} products.")
