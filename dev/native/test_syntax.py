import pytest
import tree_sitter_kotlin
import tree_sitter_swift
from tree_sitter import Language, Parser


def list_error_lines(node):
    if node.is_error or node.is_missing:
        return [node.start_point.row + 1]
    return [line for child in node.children for line in list_error_lines(child)]


@pytest.mark.parametrize(
    ("grammar", "pattern"),
    [
        (tree_sitter_swift, "native/**/*.swift"),
        (tree_sitter_kotlin, "modules/*/android/src/**/*.kt"),
    ],
)
def test_sources_have_no_syntax_error(repository, grammar, pattern):
    parser = Parser(Language(grammar.language()))
    paths = list(repository.glob(pattern))

    assert paths
    for path in paths:
        root = parser.parse(path.read_bytes()).root_node
        assert not root.has_error, f"{path} has syntax errors at lines {list_error_lines(root)}"
