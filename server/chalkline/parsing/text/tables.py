"""Rewrites the rows of a table as ordinary notes: "bench | 3 | 5" becomes "bench 3 sets 5 reps"."""

import re

from chalkline.parsing.strength.line_numbers import remove_line_numbers
from chalkline.parsing.text.numbers import NUMBER
from chalkline.parsing.vocabulary import read_rows, split_cell

TEMPLATES_BY_HEADING = {
    heading: row["template"]
    for row in read_rows("table_columns.csv")
    for heading in split_cell(row["headings"])
}
RULE = re.compile(r"[-=|: ]{3,}")
EMPTY_CELLS = ("", "-", "n/a")
# With spaces between the columns, the words before the first number are one cell.
SPACED_CELL = re.compile(r"^\D+(?= \d)|\S+")
UNLABELED_ROW = re.compile(rf"\|? ?([^\d|]+)((?:\| ?{NUMBER} ?(?:kg|lb)?s? ?){{2,3}})\|?")
# A header of names above rows in which every cell is a product: "squat | row\n90x5 | 60x8".
PRODUCT_CELL = r" ?[\d.]{1,6}(?: ?(?:kg|lb)s?)?(?: ?x ?[\d.]{1,6}){1,2} ?"
EXERCISE_COLUMNS = re.compile(
    rf"^(?P<header>[a-z |-]{{3,200}})(?:\n{RULE.pattern})?"
    rf"(?P<rows>(?:\n\|?{PRODUCT_CELL}(?:\|{PRODUCT_CELL})+\|?$)+)",
    re.MULTILINE,
)


def flatten_tables(text: str) -> str:
    lines = []
    templates: list[str] = []
    text = EXERCISE_COLUMNS.sub(transpose_columns, text)
    for line in remove_line_numbers(text.split("\n")):
        if header := read_header(line):
            templates = header
        elif templates and RULE.fullmatch(line):
            continue
        elif templates and len(cells := split_row(line)) == len(templates):
            lines.append(label_cells(cells, templates))
        else:
            lines.append(join_unlabeled_row(line))
            templates = []
    return "\n".join(lines)


def transpose_columns(table: re.Match[str]) -> str:
    """Return one line for each column of `table`, unless its rows differ in length."""
    rows = [split_delimited(line) for line in (table["header"] + table["rows"]).split("\n")]
    if len(set(map(len, rows))) > 1:
        return table[0]
    return "\n".join(f"{name} {', '.join(cells)}" for name, *cells in zip(*rows, strict=True))


def split_delimited(line: str) -> list[str]:
    delimiter = next((character for character in "|," if character in line), None)
    return [cell.strip() for cell in line.strip("|").split(delimiter)] if delimiter else []


def split_row(line: str) -> list[str]:
    return split_delimited(line) or SPACED_CELL.findall(line)


def read_header(line: str) -> list[str]:
    """Return the template of each column, or nothing if `line` is not a row of headings."""
    headings = split_delimited(line) or line.split()
    is_header = len(headings) > 1 and all(heading in TEMPLATES_BY_HEADING for heading in headings)
    return [TEMPLATES_BY_HEADING[heading] for heading in headings] if is_header else []


def label_cells(cells: list[str], templates: list[str]) -> str:
    return " ".join(
        template.format(cell)
        for cell, template in zip(cells, templates, strict=True)
        if template and cell not in EMPTY_CELLS
    )


def join_unlabeled_row(line: str) -> str:
    """Join the numbers of a row with no header as a product, in which their sizes give roles."""
    row = UNLABELED_ROW.fullmatch(line)
    return f"{row[1].strip()} {' x '.join(split_delimited(row[2]))}" if row else line
