"""Checks the native projects as far as is possible without Xcode or the Android SDK."""

import os
import re
import shutil
import subprocess
from pathlib import Path

import pytest

PREBUILD_FILES = ["app.config.ts", "app.json", "package.json"]
PREBUILD_DIRECTORIES = ["assets", "modules", "native", "node_modules", "plugins"]


@pytest.fixture(scope="session")
def repository():
    return Path(__file__).resolve().parents[2]


@pytest.fixture(scope="session")
def build_environment():
    return {
        "CI": "1",
        "EXPO_OFFLINE": "1",
        "EXPO_PUBLIC_API_URL": "https://api.example.com/api/v1",
        "GOOGLE_IOS_CLIENT_ID": "123-abc.apps.googleusercontent.com",
    }


@pytest.fixture(scope="session")
def project(repository, build_environment, tmp_path_factory):
    """Run `expo prebuild` in a copy, which leaves the developer's ios/ and android/ untouched."""
    directory = tmp_path_factory.mktemp("prebuild")
    for name in PREBUILD_FILES:
        shutil.copy(repository / name, directory)
    for name in PREBUILD_DIRECTORIES:
        (directory / name).symlink_to(repository / name)
    subprocess.run(
        [repository / "node_modules/.bin/expo", "prebuild", "--no-install"],
        cwd=directory,
        env=os.environ | build_environment,
        check=True,
    )
    return directory


@pytest.fixture(scope="session")
def widget_names(repository):
    """The names under which the app publishes its widgets."""
    names = re.findall(
        r"'(\w+Widget\d*)'", (repository / "src/services/homeWidgets.ts").read_text()
    )
    assert names
    return set(names)
