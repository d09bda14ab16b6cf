from certame.cli import cli

cli(prog_name="python -m certame")
