"""The development entry of the worker."""

from denkas.database import create_unpooled_engine
from denkas.worker import create_worker
from dev.runtime import DATA_DIRECTORY, DevelopmentSettings, create_development_runtime
from dev.senders import CodeInbox

DATA_DIRECTORY.mkdir(exist_ok=True)

app = create_worker(
    create_development_runtime(DevelopmentSettings(), create_unpooled_engine, CodeInbox())
)
app.conf.update(beat_schedule_filename=str(DATA_DIRECTORY / "beat-schedule"), worker_concurrency=2)
