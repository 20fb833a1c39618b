from chalkline.catalog.loading.products import build_product


def seed_sample_product() -> None:
    """Add the product that the fake scanner and the end-to-end tests use. It is not a real one."""
    build_product(
        barcode="5000000000017",
        name="Oat bar",
        brand="",
        serving_g=40,
        source="off",
        kcal100=410,
        protein100=8,
        carbs100=62,
        fat100=14,
    ).save()
