process.env.DAMAGE_RUNS = 2000
require('./damage.test')
