"""Reads settings as `npm run dev` does: from the environment, then .env, then .env.example."""

import os
from pathlib import Path

import pytest
from dotenv import dotenv_values

REPOSITORY_ROOT = Path(__file__).parents[3]


def read_setting(name):
    values = {
        **dotenv_values(REPOSITORY_ROOT / ".env.example"),
        **dotenv_values(REPOSITORY_ROOT / ".env"),
        **os.environ,
    }
    if not values.get(name):
        pytest.exit(f"Set {name} in the environment or in .env.", returncode=1)
    return values[name]
