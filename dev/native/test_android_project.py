import json
import re
import subprocess
from xml.etree import ElementTree

import pytest

ANDROID = "{http://schemas.android.com/apk/res/android}"
TOOLS = "{http://schemas.android.com/tools}"


def collect_attributes(elements, attribute="name"):
    return {element.get(ANDROID + attribute) for element in elements}


@pytest.fixture
def source_directory(project):
    return project / "android/app/src/main"


@pytest.fixture
def manifest(source_directory):
    return ElementTree.parse(source_directory / "AndroidManifest.xml")


@pytest.fixture
def shortcuts(source_directory):
    return ElementTree.parse(source_directory / "res/xml/shortcuts.xml")


def test_manifest_requests_only_the_permissions_in_use(manifest):
    permissions = manifest.iter("uses-permission")
    requested = [element for element in permissions if element.get(TOOLS + "node") != "remove"]

    assert collect_attributes(requested) == {
        "android.permission.CAMERA",
        "android.permission.INTERNET",
        "android.permission.MODIFY_AUDIO_SETTINGS",
        "android.permission.RECORD_AUDIO",
        "android.permission.SCHEDULE_EXACT_ALARM",
        "android.permission.VIBRATE",
        # expo-image-picker needs this to take a photo before Android 10.
        "android.permission.WRITE_EXTERNAL_STORAGE",
    }


def test_manifest_has_a_receiver_for_each_widget(manifest, widget_names):
    expected = {f".widget.{name}" for name in widget_names}

    assert collect_attributes(manifest.iter("receiver")) == expected


def test_activity_handles_deep_links(manifest):
    assert "chalkline" in collect_attributes(manifest.iterfind(".//activity//data"), "scheme")


def test_activity_declares_the_shortcuts(manifest):
    assert "android.app.shortcuts" in collect_attributes(manifest.iterfind(".//activity/meta-data"))


def test_app_actions_log_ask_and_start_a_workout(shortcuts):
    assert collect_attributes(shortcuts.iter("capability")) == {
        "actions.intent.CREATE_THING",
        "actions.intent.GET_THING",
        "actions.intent.RECORD_FOOD_OBSERVATION",
        "actions.intent.START_EXERCISE",
    }


def test_launcher_shortcuts_target_the_main_activity(shortcuts):
    intents = shortcuts.iterfind("shortcut/intent")

    assert collect_attributes(intents, "targetClass") == {"app.chalkline.MainActivity"}


def test_launcher_shortcuts_refer_to_existing_resources(source_directory, shortcuts):
    resources = source_directory / "res"
    defined = {f"@drawable/{path.stem}" for path in resources.glob("drawable/*")} | {
        f"@string/{element.get('name')}"
        for path in resources.glob("values/*.xml")
        for element in ElementTree.parse(path).iter("string")
    }

    assert collect_attributes(shortcuts.iter("shortcut"), "icon") <= defined
    assert collect_attributes(shortcuts.iter("shortcut"), "shortcutShortLabel") <= defined


def test_launcher_icon_is_adaptive_and_themed(source_directory):
    icon = ElementTree.parse(source_directory / "res/mipmap-anydpi-v26/ic_launcher.xml")

    assert {layer.tag for layer in icon.getroot()} == {"background", "foreground", "monochrome"}


def test_workout_notification_icon_is_generated(repository, source_directory):
    [module_path] = repository.glob("modules/*/android/src/**/WorkoutNotificationModule.kt")
    icon_name = re.search(r'getIdentifier\("(\w+)"', module_path.read_text())[1]

    assert list(source_directory.glob(f"res/drawable-*/{icon_name}.png"))


def test_workout_notification_module_is_linked(repository):
    executable = repository / "node_modules/.bin/expo-modules-autolinking"
    command = [executable, "resolve", "--platform", "android", "--json"]

    modules = json.loads(subprocess.check_output(command, cwd=repository))["modules"]

    assert "workout-notification" in {module["packageName"] for module in modules}
