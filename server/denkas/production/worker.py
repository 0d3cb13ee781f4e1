from denkas.database import create_unpooled_engine
from denkas.logs import configure_logging, create_log_handler
from denkas.production.runtime import create_production_runtime
from denkas.worker import create_worker

configure_logging(create_log_handler())
app = create_worker(create_production_runtime(create_unpooled_engine))
app.conf.worker_hijack_root_logger = False
