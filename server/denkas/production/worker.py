from denkas.database import create_unpooled_engine
from denkas.production.runtime import create_production_runtime
from denkas.worker import create_worker

app = create_worker(create_production_runtime(create_unpooled_engine))
