package expo.modules.beacon.core

/** The state that outlives the app's process: the scan, the scheduled check and the stored text. */
class FakeDevice :
    MonitorScan,
    MonitorScheduler,
    MonitorStore {
    var nowMs = 0L
    var startFailure: String? = null
    var scannedUuids = emptySet<String>()
    var saveCount = 0
    val startTimesMs = mutableListOf<Long>()

    private var bootAtMs = 0L
    private var isBluetoothOn = true
    private var checkAtMs: Long? = null
    private var storedRegions = ""
    private var storedEvents = ""
    private var storedScanStartMs: Long? = null

    val clock = TrackerClock({ nowMs }, { nowMs - bootAtMs })

    fun setBluetooth(isOn: Boolean) {
        isBluetoothOn = isOn
        if (!isOn) stopScan()
    }

    fun forceStop() {
        stopScan()
        cancelCheck()
    }

    fun reboot() {
        forceStop()
        bootAtMs = nowMs
    }

    fun takeDueCheck(): Boolean {
        val isDue = nowMs >= (checkAtMs ?: Long.MAX_VALUE)
        if (isDue) cancelCheck()
        return isDue
    }

    override fun canScan(): Boolean = isBluetoothOn

    override fun startScan(uuids: Set<String>): String? {
        startTimesMs.add(nowMs)
        scannedUuids = if (startFailure == null) uuids else emptySet()
        return startFailure
    }

    override fun stopScan() {
        scannedUuids = emptySet()
    }

    override fun scheduleCheck(delayMs: Long) {
        checkAtMs = nowMs + delayMs
    }

    override fun cancelCheck() {
        checkAtMs = null
    }

    override fun loadSnapshot(): TrackerSnapshot =
        TrackerSnapshot(deserializeRegions(storedRegions), deserializeEvents(storedEvents), storedScanStartMs)

    override fun saveSnapshot(snapshot: TrackerSnapshot) {
        saveCount++
        storedRegions = serializeRegions(snapshot.regions)
        storedEvents = serializeEvents(snapshot.events)
        storedScanStartMs = snapshot.scanStartedAtMs
    }
}
