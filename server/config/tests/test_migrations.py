from django.core.management import call_command


def test_migrations_match_the_models(db, capsys):
    call_command("makemigrations", dry_run=True, interactive=False)

    assert capsys.readouterr().out == "No changes detected\n"
