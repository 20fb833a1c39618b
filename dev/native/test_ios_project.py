import plistlib
import re

import pytest

APP_GROUPS = {"com.apple.security.application-groups": ["group.app.chalkline"]}


def read_plist(project, path):
    return plistlib.loads((project / "ios" / path).read_bytes())


@pytest.fixture
def info(project):
    return read_plist(project, "Chalkline/Info.plist")


@pytest.fixture
def targets_by_name(project):
    source = (project / "ios/Chalkline.xcodeproj/project.pbxproj").read_text()
    targets = re.findall(r"isa = PBXNativeTarget;(.*?)\};", source, re.DOTALL)
    return {re.search(r"\bname = (\w+);", target)[1]: target for target in targets}


def test_project_has_the_app_and_the_widget_extension(targets_by_name):
    assert set(targets_by_name) == {"Chalkline", "ExpoWidgetsTarget"}


def test_intents_are_compiled_into_the_app(targets_by_name):
    assert "native/intents" in targets_by_name["Chalkline"]


def test_intents_read_the_api_url_of_the_build(info, repository, build_environment):
    source = (repository / "native/intents/ApiClient.swift").read_text()
    key = re.search(r'forInfoDictionaryKey: "(\w+)"', source)[1]

    assert info[key] == build_environment["EXPO_PUBLIC_API_URL"]


def test_extension_has_each_widget_and_the_live_activity(project, widget_names):
    source = (project / "ios/ExpoWidgetsTarget/index.swift").read_text()

    declared_names = re.findall(r"^\s+(\w+)\(\)$", source, re.MULTILINE)

    assert set(declared_names) == widget_names | {"WidgetLiveActivity"}


def test_app_supports_live_activities(info):
    assert info["NSSupportsLiveActivities"] is True


def test_app_has_only_the_entitlements_in_use(project):
    assert read_plist(project, "Chalkline/Chalkline.entitlements") == {
        **APP_GROUPS,
        "com.apple.developer.applesignin": ["Default"],
    }


def test_extension_shares_the_app_group(project):
    assert read_plist(project, "ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements") == APP_GROUPS


def test_app_explains_only_the_permissions_in_use(info):
    # expo-dev-client adds this one, and removes it from release builds.
    del info["NSLocalNetworkUsageDescription"]
    descriptions = {key: text for key, text in info.items() if key.endswith("UsageDescription")}

    assert set(descriptions) == {
        f"NS{name}UsageDescription"
        for name in ["Camera", "Microphone", "PhotoLibrary", "SpeechRecognition"]
    }
    assert all(text.startswith("Chalkline ") for text in descriptions.values())


def test_app_runs_in_the_background_only_to_sync(info):
    assert set(info["UIBackgroundModes"]) == {"fetch", "processing"}


def test_app_handles_its_own_links_and_the_google_sign_in_callback(info):
    schemes = {scheme for item in info["CFBundleURLTypes"] for scheme in item["CFBundleURLSchemes"]}

    assert schemes >= {"chalkline", "com.googleusercontent.apps.123-abc"}
