"""Production settings, read from the environment, with one module for each concern."""

from config.settings.api import *
from config.settings.auth import *
from config.settings.base import *
from config.settings.billing import *
from config.settings.jobs import *
from config.settings.llm import *
from config.settings.logs import *
from config.settings.storage import *
