import pytest

from chalkline.parsing.text.rewriting import apply_rewrites, load_rewrites
from chalkline.parsing.vocabulary import DATA_DIRECTORY

REWRITES = [
    pytest.param(rewrite, id=f"{path.parent.name}/{path.stem}: {rewrite.example}")
    for path in sorted(DATA_DIRECTORY.glob("rewrites/*/*.toml"))
    if path.stem != "fragments"
    for rewrite in load_rewrites(path.parent.name, path.stem)
]


@pytest.mark.parametrize("rewrite", REWRITES)
def test_rule_rewrites_its_example_to_its_result(rewrite):
    assert rewrite.result != rewrite.example
    assert apply_rewrites(rewrite.example, [rewrite]) == rewrite.result
