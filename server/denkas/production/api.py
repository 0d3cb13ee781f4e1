from denkas.app import create_app
from denkas.database import create_pooled_engine
from denkas.logs import configure_logging, create_log_handler
from denkas.production.runtime import create_production_runtime

configure_logging(create_log_handler())
app = create_app(create_production_runtime(create_pooled_engine))
