# Advertises an iBeacon on Windows. Not run on hardware. The protocol is in HelperProcess.ts.
# A request is "stop", or the base64 of the 23 bytes that follow the company id.
$ErrorActionPreference = 'Stop'
$AppleCompanyId = [uint16]0x004C
# Windows PowerShell cannot subscribe to WinRT events, so the publisher's status is polled.
$TransitionPollMs = 10
$StatusPollMs = 250

function New-Publisher([byte[]]$Payload) {
  Add-Type -AssemblyName System.Runtime.WindowsRuntime
  $publisherType = [Windows.Devices.Bluetooth.Advertisement.BluetoothLEAdvertisementPublisher, Windows.Devices.Bluetooth, ContentType = WindowsRuntime]
  $dataType = [Windows.Devices.Bluetooth.Advertisement.BluetoothLEManufacturerData, Windows.Devices.Bluetooth, ContentType = WindowsRuntime]

  $buffer = [System.Runtime.InteropServices.WindowsRuntime.WindowsRuntimeBufferExtensions]::AsBuffer($Payload)
  $data = $dataType::new($AppleCompanyId, $buffer)
  $publisher = $publisherType::new()
  # PowerShell sees a WinRT list as a COM object without methods, so Add is called by reflection.
  $collectionType = [System.Collections.Generic.ICollection[object]].GetGenericTypeDefinition().MakeGenericType($dataType)
  $null = $collectionType.GetMethod('Add').Invoke($publisher.Advertisement.ManufacturerData, @($data))
  return $publisher
}

function Start-Publisher($Publisher) {
  $Publisher.Start()
  while ($Publisher.Status -ne 'Started') {
    if ($Publisher.Status -eq 'Aborted') { throw 'Windows refused it. Check that the adapter supports Bluetooth Low Energy advertising.' }
    Start-Sleep -Milliseconds $TransitionPollMs
    # The parent sends nothing while it waits for a reply, so a completed read is the end of stdin.
    if ($nextRequest.IsCompleted) { exit }
  }
}

function Stop-Publisher($Publisher) {
  $Publisher.Stop()
  while ($Publisher.Status -in 'Started', 'Stopping' -and -not $nextRequest.IsCompleted) {
    Start-Sleep -Milliseconds $TransitionPollMs
  }
}

try {
  # [Console]::In.ReadLineAsync blocks, unlike that of a StreamReader.
  $reader = [System.IO.StreamReader]::new([Console]::OpenStandardInput())
  $nextRequest = $reader.ReadLineAsync()
  $activePublisher = $null

  while ($true) {
    while (-not $nextRequest.Wait($StatusPollMs)) {
      if ($activePublisher -and $activePublisher.Status -ne 'Started') { throw 'Windows stopped advertising.' }
    }
    $request = $nextRequest.Result
    if ($null -eq $request) { exit }
    $nextRequest = $reader.ReadLineAsync()

    if ($activePublisher) { Stop-Publisher $activePublisher }
    $activePublisher = $null
    if ($request -ne 'stop') {
      $activePublisher = New-Publisher ([Convert]::FromBase64String($request))
      Start-Publisher $activePublisher
    }
    [Console]::Out.WriteLine('ok')
  }
} catch {
  [Console]::Error.WriteLine($_.Exception.Message)
  exit 1
}
